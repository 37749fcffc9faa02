import { useState } from 'react';
import { Controls } from './Controls';
import type { Preview } from './createPreview';

/** Shows the app in a phone-sized frame, with the controls beside it. */
export function Workbench() {
  const [preview, setPreview] = useState<Preview>();
  return (
    <div className="workbench">
      <iframe
        title="Gabay Halal"
        src={location.href}
        onLoad={event => setPreview(event.currentTarget.contentWindow?.preview)}
      />
      {preview && <Controls preview={preview} />}
    </div>
  );
}

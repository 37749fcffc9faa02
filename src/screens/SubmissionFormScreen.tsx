import { useEffect, useState } from 'react';
import { getDraftKey } from '../domain/submission/draft';
import { DraftLoader } from '../features/contribute/DraftLoader';
import { FormLayout } from '../features/contribute/FormLayout';
import { PlaceChooser } from '../features/contribute/PlaceChooser';
import type { RootScreenProps } from '../navigation/types';

export function SubmissionFormScreen({
  navigation,
  route,
}: RootScreenProps<'SubmissionForm'>) {
  const { placeId, submissionId, section } = route.params ?? {};
  const [isChoosingPlace, setIsChoosingPlace] = useState(false);
  const target = { placeId, submissionId };
  const kind = placeId ? 'correction' : 'new';

  // New parameters name a form to show, also when another screen sets them.
  useEffect(() => setIsChoosingPlace(false), [route.params]);

  const selectPlace = (id: string) => navigation.replaceParams({ placeId: id });
  const changeMode = (mode: 'new' | 'correction') =>
    mode === 'new' ? navigation.replaceParams({}) : setIsChoosingPlace(true);

  if (isChoosingPlace) {
    return (
      <FormLayout mode="correction" onChangeMode={changeMode}>
        <PlaceChooser
          onSelectPlace={selectPlace}
          onAddPlace={() => changeMode('new')}
        />
      </FormLayout>
    );
  }
  return (
    <DraftLoader
      key={getDraftKey(target)}
      target={target}
      mode={submissionId ? 'edit' : kind}
      startsAtIqamah={section === 'iqamah'}
      onChangeMode={changeMode}
      onSelectPlace={selectPlace}
    />
  );
}

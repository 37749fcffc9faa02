import type { TextSharer } from '../../src/ports/TextSharer';

export class FakeTextSharer implements TextSharer {
  readonly sharedTexts: string[] = [];
  copiedText?: string;

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async copyText(text: string): Promise<void> {
    this.copiedText = text;
  }
}

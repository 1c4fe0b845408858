import type {SystemUi} from '../src/services/types';

export class FakeSystemUi implements SystemUi {
  colorScheme = 'system';
  openSettingsCount = 0;

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  setColorScheme(colorScheme: string): void {
    this.colorScheme = colorScheme;
  }
}

import {expect, type Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {buildDrawerJson} from '../../__tests__/support/builders';
import type {Drawer} from '../../src/domain/schemas';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Operates the preview by role and accessible name. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async launchApp(scenario?: string) {
    await this.page.goto(scenario ? `/?scenario=${scenario}` : '/');
    await this.page.getByRole('heading').first().waitFor();
  }

  async launchEmptyApp() {
    await this.launchApp();
    await this.pressButtons('Start empty');
  }

  async launchWithDrawer(drawer: Drawer) {
    await this.launchEmptyApp();
    await this.chooseFile(
      'Restore from backup',
      'drawer.json',
      buildDrawerJson(drawer),
    );
    await this.pressButtons('Replace');
    await expect(this.getText('Drawer restored')).toBeVisible();
    await expect(this.getText('Drawer restored')).toBeHidden();
  }

  /** The last match is the one in an open sheet or dialog. */
  getControl(role: Role, name: Name) {
    return this.page.getByRole(role, {name, exact: true}).last();
  }

  getText(text: Name) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  async pressButtons(...names: Name[]) {
    for (const name of names) {
      await this.pressControl('button', name);
    }
  }

  pressControl(role: Role, name: Name) {
    return this.getControl(role, name).click();
  }

  enterText(label: string, text: string) {
    return this.getControl('textbox', label).fill(text);
  }

  enterQuery(query: string) {
    return this.getControl('searchbox', /^Search/).fill(query);
  }

  scrollToText(text: Name) {
    return this.getText(text)
      .first()
      .evaluate(element => element.scrollIntoView());
  }

  async swipeRowLeft(name: Name) {
    const row = this.page.getByRole('button', {name}).first();
    await row.hover();
    const {x, y, width, height} = (await row.boundingBox())!;
    await this.page.mouse.move(x + width - 60, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + 20, y + height / 2, {steps: 12});
    await this.page.mouse.up();
  }

  async chooseFile(buttonName: Name, name: string, text: string) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButtons(buttonName);
    await (
      await chooser
    ).setFiles({name, mimeType: 'text/plain', buffer: Buffer.from(text)});
  }

  async downloadFile(buttonName: Name) {
    const pendingDownload = this.page.waitForEvent('download');
    await this.pressButtons(buttonName);
    const download = await pendingDownload;
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }
}

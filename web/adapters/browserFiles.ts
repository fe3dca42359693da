import type {Files} from '../../src/platform/ports';

const chooseFile = (): Promise<File | undefined> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

export const browserFiles: Files = {
  async pick() {
    const file = await chooseFile();
    return file ? {name: file.name, bytes: await file.arrayBuffer()} : null;
  },
  async download(url) {
    // In this tab, a page such as the cards would end the live feed and its alarms.
    window.open(url, '_blank', 'noopener');
  },
};

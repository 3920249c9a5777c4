import assert from 'node:assert/strict';

import {testInPreview} from './testInPreview';

testInPreview('the shared picture shows the depth map', async preview => {
  await preview.evaluate(({loadSampleData}) => loadSampleData());
  await preview.openTab('Map');
  await preview.press(/layers/i);
  await preview.press('Share water');

  await preview.press('Share picture');

  await preview.page.waitForFunction('leadlineDev.phone.sharedFiles.length');
  const {name, width, red, blue} = await preview.evaluate(async ({phone}) => {
    const [file] = phone.sharedFiles;
    const image = await createImageBitmap(new Blob([file.bytes]));
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    // The lake's deep basin.
    context.drawImage(image, -0.42 * image.width, -0.42 * image.height);
    const {data} = context.getImageData(0, 0, 1, 1);
    return {name: file.name, width: image.width, red: data[0], blue: data[2]};
  });
  assert.deepEqual({name, width}, {name: 'Heron-Lake.jpg', width: 1620});
  assert.ok(blue > 2 * red, `The basin has red ${red} and blue ${blue}`);
});

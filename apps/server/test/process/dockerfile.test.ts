import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import rootManifest from '../../../../package.json';

test('the image runs the command of `npm start`', () => {
  const dockerfile = readFileSync(new URL('../../../../Dockerfile', import.meta.url), 'utf8');

  const imageCommand = JSON.parse(/^CMD (.+)$/m.exec(dockerfile)[1]).join(' ');

  expect(rootManifest.scripts.start).toBe(`exec ${imageCommand}`);
});

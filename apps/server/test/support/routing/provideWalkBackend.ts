import type { TestProject } from 'vitest/node';
import { startWalkBackend } from './startWalkBackend';

/** The global setup of the tests in `test/data/walks`, which read `inject('apiUrl')` and `inject('routingUrl')`. */
export default async function provideWalkBackend(project: TestProject) {
  const { apiUrl, routingUrl, stop } = await startWalkBackend(process.env.DATA_DIRECTORY);
  project.provide('apiUrl', apiUrl);
  project.provide('routingUrl', routingUrl);
  return stop;
}

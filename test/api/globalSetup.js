import { startTestStack } from '../helpers/stack.js';

export default async function globalSetup() {
  globalThis.testStack = await startTestStack();
}

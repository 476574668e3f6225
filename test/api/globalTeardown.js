export default () => globalThis.testStack.stop();

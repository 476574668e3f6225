/** Runs a command's main function. A failure prints its message alone and sets the exit code. */
export const runCommand = (main) =>
  main().catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
  });

export function readCount(option, typed) {
  const digits = typed.replace(/[\s,_](?=\d{3})/g, '');
  if (!/^[1-9]\d*$/.test(digits)) throw new Error(`--${option} takes a whole number above 0, not "${typed}".`);
  return Number(digits);
}

/** Returns an `onProgress(done, total)` that prints a line at every tenth. */
export function progressPrinter(label) {
  let printed = 0;
  return (done, total) => {
    const tenths = Math.floor((10 * done) / total);
    if (tenths > printed) console.error(`${label}: ${done.toLocaleString('en')} of ${total.toLocaleString('en')}`);
    printed = tenths;
  };
}

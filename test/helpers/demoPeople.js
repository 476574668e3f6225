const DEMO_LOGINS = ['lea', 'malik', 'ines', 'hugo', 'nora'];

// Signed in once, before any test: two workers asking for one address's code would void each other's.
export async function signInDemoPeople() {
  const { signIn } = await import('./people.js');
  const people = DEMO_LOGINS.map(async (name) => {
    const { id, email, session } = await signIn(`${name}@lampion.test`);
    return [name, { id, email, session }];
  });
  process.env.LAMPION_DEMO = JSON.stringify(Object.fromEntries(await Promise.all(people)));
}

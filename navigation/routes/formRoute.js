/** The route of a screen that screens/withForms exports under this name. */
export const formRoute = (name, path, more = { access: 'member' }) => ({
  name,
  path,
  load: async () => ({ default: (await import('../../screens/withForms'))[name] }),
  ...more,
});

import { Hono } from 'hono';
import { intentIdOf, tryCard } from './card.js';
import { onboardingPage, paymentPage, spentLinkPage } from './pages.js';

/** What a person reaches: the payment sheet's endpoint, the payment page and the onboarding page. */
export function hostedRoutes({ books }) {
  const app = new Hono();

  app.post('/confirm', async (context) => {
    const { clientSecret, outcome } = await context.req.json();
    const { status } = tryCard(books, intentIdOf(clientSecret), outcome);
    return context.json({ status: outcome.startsWith('timeout') ? 'timeout' : status });
  });

  app.get('/pay/:id', (context) => context.html(paymentPage(books.find('intent', context.req.param('id')))));

  app.post('/pay/:id', async (context) => {
    const { outcome } = await context.req.parseBody();
    return context.redirect(tryCard(books, context.req.param('id'), outcome).returnUrl, 303);
  });

  app.get('/onboard/:id', (context) => {
    const link = books.find('link', context.req.param('id'));
    if (link.status !== 'new') return context.html(spentLinkPage(link), 410);
    books.change('link', link.id, { status: 'opened' });
    return context.html(onboardingPage(link, books.find('account', link.accountId)));
  });

  app.post('/onboard/:id', async (context) => {
    const { outcome } = await context.req.parseBody();
    const link = books.find('link', context.req.param('id'));
    if (link.status === 'finished') return context.html(spentLinkPage(link), 410);
    books.change('link', link.id, { status: 'finished' });
    books.change('account', link.accountId, { status: outcome });
    return context.redirect(link.returnUrl, 303);
  });

  return app;
}

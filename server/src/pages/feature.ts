/** The public pages that the app and the stores link to. */
import { secureHeaders } from 'hono/secure-headers';

import type { Feature } from '../context';
import { deletionPages } from './deletion';
import { privacyPage } from './privacy';
import { termsPage } from './terms';

export const pages: Feature = ({ app }, context) => {
  const contact = context.settings.CONTACT_EMAIL ?? context.settings.MAIL_FROM;
  const headers = secureHeaders({
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      styleSrc: ["'unsafe-inline'"],
      formAction: ["'self'"],
    },
  });

  app.get('/privacy', headers, (http) => http.html(privacyPage(contact)));
  app.get('/terms', headers, (http) => http.html(termsPage(contact)));
  app.use('/delete-account', headers).route('/delete-account', deletionPages(context));
  return { jobs: [] };
};

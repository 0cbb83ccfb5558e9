import { addresses } from './addresses';
import { auth } from './auth';
import { catalogue } from './catalogue';
import { finance } from './finance';
import { franchise } from './franchise';
import { labels } from './labels';
import { legal } from './legal';
import { notifications } from './notifications';
import { ordering } from './ordering';
import { orders } from './orders';
import { profile } from './profile';
import { recovery } from './recovery';
import { settings } from './settings';
import { verification } from './verification';
import { errors } from './errors';
import { shared } from './shared';

export const en = {
  ...shared,
  errors,
  addresses,
  auth,
  catalogue,
  finance,
  franchise,
  labels,
  legal,
  notifications,
  ordering,
  orders,
  profile,
  recovery,
  settings,
  verification,
};

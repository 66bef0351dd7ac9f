import { accountsModule } from './accounts/index';
import { createPrivacyModule } from './accounts/privacy';
import { adminModule } from './admin/index';
import { catalogueModule } from './catalogue/index';
import { chatModule } from './chat/index';
import { coursesModule } from './courses/index';
import { mediaModule } from './media/index';
import { notificationsModule } from './notifications/index';
import { ordersModule } from './orders/index';
import { plannerModule } from './planner/index';
import { deleteFilesJob } from './platform/file-storage';
import { healthRoute } from './platform/http/health-route';
import type { ServerModule } from './platform/server-module';
import { priceListsModule } from './price-lists/index';
import { reportsModule } from './reports/index';
import { reviewsModule } from './reviews/index';
import { storesModule } from './stores/index';

/** Account deletion runs in this order: stores can reject it first, and the account itself goes last. */
const DOMAIN_MODULES = [
  storesModule,
  catalogueModule,
  priceListsModule,
  plannerModule,
  ordersModule,
  reportsModule,
  reviewsModule,
  chatModule,
  coursesModule,
  adminModule,
  mediaModule,
  notificationsModule,
  accountsModule,
];

export const SERVER_MODULES: ServerModule[] = [
  { name: 'platform', routes: [healthRoute], jobs: [deleteFilesJob] },
  ...DOMAIN_MODULES,
  createPrivacyModule(DOMAIN_MODULES),
];

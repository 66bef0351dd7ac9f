import type { ServerModule } from '../platform/server-module';
import { expireReportsJob } from './expire-reports';
import { generateReportJob } from './generate-report';
import { reportRoutes } from './routes';

export const reportsModule: ServerModule = {
  name: 'reports',
  routes: reportRoutes,
  jobs: [generateReportJob, expireReportsJob],
};

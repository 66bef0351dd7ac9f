import { defineRoutes } from '../../navigation/defineRoutes';

export type AuthParams = {
  SignIn: undefined;
};

export const authRoutes = defineRoutes<AuthParams>(() => import('./screens'), {
  SignIn: { path: 'sign-in', tab: 'Home', fullWindow: true },
});

// Runs on import, so that these files download while the rest of the entry script evaluates.
import { preloadRoute } from './navigation/routes';
import { loadWebFonts } from './theme/loadWebFonts';

preloadRoute('SignIn');
preloadRoute('Home');
loadWebFonts();

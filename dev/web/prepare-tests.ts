import { findOrInstallChromium } from './chromium';
import { buildSite } from './site';

findOrInstallChromium();
void buildSite();

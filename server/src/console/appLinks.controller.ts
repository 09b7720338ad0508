import { Controller, Get, Inject } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';

import { AllowAnonymous } from '../access/accessRules.ts';
import { SERVER_CONFIG, type ServerConfig } from '../config/serverConfig.ts';
import { CONSOLE_PATH } from './consoleFiles.ts';

// Both must match app.config.ts.
const APPLICATION_ID = 'golf.fairpace.app';
const APP_LINK_PAGES = ['magic-link', 'verify-email', 'invitation', 'join'];

/** iOS and Android open an HTTPS link in the app only if its host serves these files. */
@Controller('.well-known')
@ApiExcludeController()
export class AppLinksController {
  constructor(@Inject(SERVER_CONFIG) private readonly config: ServerConfig) {}

  @Get('apple-app-site-association')
  @AllowAnonymous()
  getAppleAssociation(): object {
    const teamId = this.config.APPLE_TEAM_ID;
    const components = APP_LINK_PAGES.map((page) => ({ '/': `${CONSOLE_PATH}/${page}` }));
    const details = teamId ? [{ appIDs: [`${teamId}.${APPLICATION_ID}`], components }] : [];
    return { applinks: { details } };
  }

  @Get('assetlinks.json')
  @AllowAnonymous()
  listAndroidAssetLinks(): object[] {
    return (this.config.ANDROID_CERTIFICATE_FINGERPRINTS ?? []).map((fingerprint) => ({
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: [fingerprint],
      },
    }));
  }
}

import { Controller, Get, Inject } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';

import { AllowAnonymous } from '../access/accessRules.ts';
import { SERVER_CONFIG, type ServerConfig } from '../config/serverConfig.ts';
import { CONSOLE_PATH } from './consoleFiles.ts';

// It must match APP_LINK_PATHS in app.config.ts.
const APP_LINK_PAGES = ['magic-link', 'verify-email', 'invitation', 'join'];

/** iOS and Android open an HTTPS link in the app only if its host serves these files. */
@Controller('.well-known')
@ApiExcludeController()
export class AppLinksController {
  constructor(@Inject(SERVER_CONFIG) private readonly config: ServerConfig) {}

  @Get('apple-app-site-association')
  @AllowAnonymous()
  getAppleAssociation(): object {
    const { APPLE_TEAM_ID: teamId, APPLICATION_ID: applicationId } = this.config;
    const components = APP_LINK_PAGES.map((page) => ({ '/': `${CONSOLE_PATH}/${page}` }));
    const details = teamId ? [{ appIDs: [`${teamId}.${applicationId}`], components }] : [];
    return { applinks: { details } };
  }

  @Get('assetlinks.json')
  @AllowAnonymous()
  listAndroidAssetLinks(): object[] {
    return (this.config.ANDROID_CERTIFICATE_FINGERPRINTS ?? []).map((fingerprint) => ({
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: this.config.APPLICATION_ID,
        sha256_cert_fingerprints: [fingerprint],
      },
    }));
  }
}

import { Controller, Get, HttpStatus, Inject, Redirect } from '@nestjs/common';
import { ApiExcludeEndpoint } from '@nestjs/swagger';
import * as z from 'zod';

import { AllowAnonymous, AllowSignedIn } from '../access/accessRules.ts';
import { SERVER_CONFIG, type ServerConfig } from '../config/serverConfig.ts';
import { Returns } from '../http/decorators.ts';

const mapSettingsSchema = z
  .object({ tileUrl: z.string().nullable(), tileAttribution: z.string().nullable() })
  .meta({ id: 'MapSettings' });
const storeLinksSchema = z
  .object({ appStoreUrl: z.string().nullable(), playStoreUrl: z.string().nullable() })
  .meta({ id: 'StoreLinks' });

@Controller()
export class ConsoleController {
  constructor(@Inject(SERVER_CONFIG) private readonly config: ServerConfig) {}

  @Get()
  @AllowAnonymous()
  @ApiExcludeEndpoint()
  @Redirect(undefined, HttpStatus.FOUND)
  redirectToConsole(): { url: string } {
    return { url: this.config.CONSOLE_URL };
  }

  @Get('map-settings')
  @AllowSignedIn()
  @Returns(mapSettingsSchema)
  getMapSettings(): z.infer<typeof mapSettingsSchema> {
    return {
      tileUrl: this.config.MAP_TILE_URL ?? null,
      tileAttribution: this.config.MAP_TILE_ATTRIBUTION ?? null,
    };
  }

  @Get('store-links')
  @AllowAnonymous()
  @Returns(storeLinksSchema)
  getStoreLinks(): z.infer<typeof storeLinksSchema> {
    const { APP_STORE_URL = null, PLAY_STORE_URL = null } = this.config;
    return { appStoreUrl: APP_STORE_URL, playStoreUrl: PLAY_STORE_URL };
  }
}

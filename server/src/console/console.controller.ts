import { Controller, Get, HttpStatus, Inject, Redirect } from '@nestjs/common';
import { ApiExcludeEndpoint } from '@nestjs/swagger';
import * as z from 'zod';

import { AllowAnonymous, AllowSignedIn } from '../access/accessRules.ts';
import { SERVER_CONFIG, type ServerConfig } from '../config/serverConfig.ts';
import { Returns } from '../http/decorators.ts';

const mapSettingsSchema = z
  .object({ tileUrl: z.string().nullable(), tileAttribution: z.string().nullable() })
  .meta({ id: 'MapSettings' });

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
}

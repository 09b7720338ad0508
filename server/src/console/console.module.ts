import { Module } from '@nestjs/common';
import { ServeStaticModule } from '@nestjs/serve-static';

import { SERVER_CONFIG, type ServerConfig } from '../config/serverConfig.ts';
import { AppLinksController } from './appLinks.controller.ts';
import { CONSOLE_PATH, ConsoleController } from './console.controller.ts';

/** Serves the staff console's web build. */
@Module({
  imports: [
    ServeStaticModule.forRootAsync({
      inject: [SERVER_CONFIG],
      useFactory: (config: ServerConfig) => [
        {
          rootPath: config.CONSOLE_DIRECTORY,
          serveRoot: CONSOLE_PATH,
          serveStaticOptions: { fallthrough: true },
        },
      ],
    }),
  ],
  controllers: [ConsoleController, AppLinksController],
})
export class ConsoleModule {}

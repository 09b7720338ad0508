import type { Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, lt, notExists, sql } from 'drizzle-orm';

import { Database } from '../database/database.ts';
import { getSingleRow } from '../database/rows.ts';
import { NOW } from '../database/schema/columns.ts';
import { sponsorLogos, sponsors } from '../database/schema/index.ts';
import type { SponsorLogo } from './sponsors.schemas.ts';

export const LOGO_FIELDS = {
  id: sponsorLogos.id,
  path: sql<string>`'/sponsor-logos/' || ${sponsorLogos.id}`,
  width: sponsorLogos.width,
  height: sponsorLogos.height,
  tone: sponsorLogos.tone,
  isOpaque: sponsorLogos.isOpaque,
};

@Injectable()
export class LogosRepository {
  constructor(private readonly database: Database) {}

  async upsertLogo(logo: typeof sponsorLogos.$inferInsert): Promise<SponsorLogo> {
    return getSingleRow(
      await this.database.client
        .insert(sponsorLogos)
        .values(logo)
        .onConflictDoUpdate({ target: sponsorLogos.id, set: { uploadedAt: NOW } })
        .returning(LOGO_FIELDS),
    );
  }

  /** Prevents the logo's deletion until the transaction ends. */
  async lockLogo(logoId: string): Promise<SponsorLogo | undefined> {
    const [logo] = await this.database.client
      .select(LOGO_FIELDS)
      .from(sponsorLogos)
      .where(eq(sponsorLogos.id, logoId))
      .for('key share');
    return logo;
  }

  async findContent(logoId: string): Promise<Buffer | undefined> {
    const [logo] = await this.database.client
      .select({ content: sponsorLogos.content })
      .from(sponsorLogos)
      .where(eq(sponsorLogos.id, logoId));
    return logo?.content;
  }

  async deleteUnusedLogos(uploadedBefore: Timestamp): Promise<void> {
    const { client } = this.database;
    const logoSponsors = client.select().from(sponsors).where(eq(sponsors.logoId, sponsorLogos.id));
    await client
      .delete(sponsorLogos)
      .where(and(lt(sponsorLogos.uploadedAt, uploadedBefore), notExists(logoSponsors)));
  }
}

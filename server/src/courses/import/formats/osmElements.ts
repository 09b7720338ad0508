import type { LatLng } from '@fairpace/domain';
import { isNotNil } from 'es-toolkit';

import { assembleAreas } from '../geometry/assembleRings.ts';
import { getFeatureKind, type MapFeature, type Tags } from '../mapFeatures.ts';
import { requireWithinLimit } from '../structureLimits.ts';

/** `out geom` gives the positions in `geometry`; other exports refer to nodes. */
export interface OsmWay {
  tags: Tags;
  nodeIds: string[];
  /** Null for a position that the export clipped. */
  geometry: (LatLng | null)[];
}

export interface OsmMember extends Pick<OsmWay, 'geometry'> {
  wayId: string;
  role: string;
}

export interface OsmRelation {
  tags: Tags;
  members: OsmMember[];
}

/** Collects the elements of an OpenStreetMap file in any order, and resolves their references. */
export class OsmElements {
  private readonly nodes = new Map<string, LatLng>();
  private readonly ways = new Map<string, OsmWay>();
  private readonly relations = new Map<string, OsmRelation>();
  private readonly trees: MapFeature[] = [];
  private resolvedVertexCount = 0;

  addNode(id: string, point: LatLng, tags: Tags): void {
    this.nodes.set(id, point);
    if (getFeatureKind(tags) === 'tree')
      this.trees.push({ kind: 'tree', tags, point, lines: [], areas: [] });
  }

  /** `out body; >; out skel` lists a relation's ways a second time, without tags. */
  addWay(id: string, way: OsmWay): void {
    const knownWay = this.ways.get(id) ?? way;
    this.ways.set(id, {
      tags: { ...knownWay.tags, ...way.tags },
      nodeIds: way.nodeIds.length > 0 ? way.nodeIds : knownWay.nodeIds,
      geometry: way.geometry.length > 0 ? way.geometry : knownWay.geometry,
    });
  }

  addRelation(id: string, relation: OsmRelation): void {
    if (!this.relations.has(id)) this.relations.set(id, relation);
  }

  listFeatures(): MapFeature[] {
    return [...this.listWayFeatures(), ...this.listRelationFeatures(), ...this.trees];
  }

  private listWayFeatures(): MapFeature[] {
    const courseNamesByWayId = new Map(
      [...this.relations.values()]
        .filter(({ tags }) => tags.route === 'golf' || tags.golf === 'course')
        .flatMap(({ tags, members }) => members.map(({ wayId }) => [wayId, tags.name] as const)),
    );
    return [...this.ways].flatMap(([id, way]) => {
      const kind = getFeatureKind(way.tags);
      if (!kind) return [];
      const tags = { 'golf:course:name': courseNamesByWayId.get(id), ...way.tags };
      return { kind, tags, point: null, lines: this.resolveLines([way]), areas: [] };
    });
  }

  private listRelationFeatures(): MapFeature[] {
    return [...this.relations.values()].flatMap(({ tags, members }) => {
      const kind = getFeatureKind(tags);
      // A golf=hole relation only groups features that carry their own tags.
      if (!kind || kind === 'hole') return [];
      const outerWays = this.resolveMembers(members.filter(({ role }) => role !== 'inner'));
      const innerWays = this.resolveMembers(members.filter(({ role }) => role === 'inner'));
      return { kind, tags, point: null, lines: [], areas: assembleAreas(outerWays, innerWays) };
    });
  }

  private resolveMembers(members: OsmMember[]): LatLng[][] {
    const ways = members.map(({ wayId, geometry }) =>
      geometry.length > 0 ? { nodeIds: [], geometry } : this.ways.get(wayId),
    );
    return this.resolveLines(ways.filter(isNotNil));
  }

  /** Leaves out a way with a missing position, since the rest would have the wrong shape. */
  private resolveLines(ways: Omit<OsmWay, 'tags'>[]): LatLng[][] {
    return ways.flatMap(({ nodeIds, geometry }) => {
      const positions =
        geometry.length > 0 ? [...geometry] : nodeIds.map((id) => this.nodes.get(id) ?? null);
      this.resolvedVertexCount += positions.length;
      requireWithinLimit(this.resolvedVertexCount, 'vertices');
      return positions.length >= 2 && positions.every(isNotNil) ? [positions] : [];
    });
  }
}

import type { LatLng } from '@fairpace/domain';
import { SaxesParser } from 'saxes';

import { ApiError } from '../../../errors/apiError.ts';
import { type MapFeature, type Tags, tagsSchema } from '../mapFeatures.ts';
import { OsmElements } from './osmElements.ts';
import { requireWithinLimit } from '../structureLimits.ts';

interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
}

function listChildren(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter((child) => child.name === name);
}

function readPosition({ attributes }: XmlElement): LatLng | null {
  const position = { lat: Number(attributes.lat), lng: Number(attributes.lon) };
  return Number.isFinite(position.lat + position.lng) ? position : null;
}

function readGeometry(parent: XmlElement): (LatLng | null)[] {
  const positions = listChildren(parent, 'nd').map(readPosition);
  return positions.some(Boolean) ? positions : [];
}

function readTags(parent: XmlElement): Tags {
  const entries = listChildren(parent, 'tag').map(({ attributes }) => [attributes.k, attributes.v]);
  return tagsSchema.parse(Object.fromEntries(entries));
}

function addElement(elements: OsmElements, element: XmlElement): void {
  const { id = '', action, visible } = element.attributes;
  // An editor's file keeps deleted elements until they are uploaded.
  if (action === 'delete' || visible === 'false') return;

  if (element.name === 'node') {
    const position = readPosition(element);
    if (position) elements.addNode(id, position, readTags(element));
  } else if (element.name === 'way') {
    const nodeIds = listChildren(element, 'nd').map(({ attributes }) => attributes.ref ?? '');
    elements.addWay(id, { tags: readTags(element), nodeIds, geometry: readGeometry(element) });
  } else if (element.name === 'relation') {
    const members = listChildren(element, 'member')
      .filter(({ attributes }) => attributes.type === 'way')
      .map((member) => ({
        wayId: member.attributes.ref ?? '',
        role: member.attributes.role ?? '',
        geometry: readGeometry(member),
      }));
    elements.addRelation(id, { tags: readTags(element), members });
  }
}

export function readOsmXml(text: string): MapFeature[] {
  const elements = new OsmElements();
  const openElements: XmlElement[] = [];
  const parser = new SaxesParser();

  parser.on('error', (error) => {
    throw new ApiError(
      'course_file_malformed',
      `file is truncated or is not valid XML (${error.message})`,
    );
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (openElements.length === 0 && name !== 'osm')
      throw new ApiError(
        'course_file_unsupported',
        `file has the XML root element <${name}>; expected <osm>`,
      );
    requireWithinLimit(openElements.at(-1)?.children.length ?? 0, 'items in one feature');
    openElements.push({ name, attributes, children: [] });
    requireWithinLimit(openElements.length, 'nesting levels');
  });
  parser.on('closetag', () => {
    const element = openElements.pop();
    if (!element) return;
    // The root's children are not kept, so memory holds one of them at a time.
    if (openElements.length === 1) addElement(elements, element);
    else openElements.at(-1)?.children.push(element);
  });
  parser.write(text).close();
  return elements.listFeatures();
}

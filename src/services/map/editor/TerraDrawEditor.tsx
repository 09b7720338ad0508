import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useAppTheme } from '@/theme';

import { useMapLibreMap } from '../web/mapLibreContext';
import {
  createTerraDraw,
  getShapePoints,
  omitCoveredShapes,
  SELECTION_DISTANCE_PIXELS,
  setShapes,
} from './terraDraw';
import type { ShapeEditorProps } from './types';

const DELETE_KEYS = ['Delete', 'Backspace'];

/** Draws and reshapes on the enclosing MapLibre map. The parent owns the shapes. */
export default function TerraDrawEditor({
  shapes,
  selectedId,
  drawingType,
  onSelect,
  onChange,
  onDraw,
  onCancel,
}: ShapeEditorProps): null {
  const map = useMapLibreMap();
  // A change of theme must not replace the instance, which holds the unfinished shape.
  const [colors] = useState(useAppTheme().map);
  const draw = useMemo(() => createTerraDraw(map, colors), [map, colors]);

  const handleSelect = useEffectEvent(onSelect);
  const handleFinish = useEffectEvent((id: string, isNew: boolean) => {
    const points = getShapePoints(draw, id);
    if (!isNew) return onChange(id, points);
    draw.removeFeatures([id]);
    onDraw(points);
  });
  const handleKeyDown = useEffectEvent(({ key }: KeyboardEvent) => {
    if (key === 'Escape') onCancel();
    if (!DELETE_KEYS.includes(key)) return;
    if (selectedId) onChange(selectedId, []);
    // Removes the last corner of the shape that is being drawn.
    else draw.undo();
  });
  // terra-draw drags only a selected point, which would cost a click before each drag.
  const handlePointerDown = useEffectEvent((event: PointerEvent) => {
    const isReshaping = shapes.some(({ id, type }) => id === selectedId && type !== 'point');
    if (drawingType || isReshaping) return;
    const features = draw.getFeaturesAtPointerEvent(event, {
      pointerDistance: SELECTION_DISTANCE_PIXELS,
    });
    const points = shapes.filter(
      ({ id, type }) => type === 'point' && features.some((feature) => feature.id === id),
    );
    if (points[0] && !points.some(({ id }) => id === selectedId)) draw.selectFeature(points[0].id);
  });

  useEffect(() => {
    const listeners = new AbortController();
    const { signal } = listeners;
    map.getCanvas().addEventListener('keydown', (event) => handleKeyDown(event), { signal });
    map
      .getCanvas()
      .addEventListener('pointerdown', (event) => handlePointerDown(event), { signal });
    draw.on('finish', (id, { action }) => handleFinish(String(id), action === 'draw'));
    draw.on('select', (id) => handleSelect(String(id)));
    draw.on('deselect', () => handleSelect(null));
    draw.start();
    return () => {
      listeners.abort();
      draw.stop();
    };
  }, [map, draw]);

  useEffect(() => {
    draw.setMode(drawingType === 'point' ? 'static' : (drawingType ?? 'select'));
    map.getCanvas().style.setProperty('cursor', drawingType && 'crosshair');
  }, [map, draw, drawingType]);

  useEffect(() => {
    setShapes(draw, omitCoveredShapes(shapes, selectedId));
  }, [draw, shapes, selectedId]);

  useEffect(() => {
    if (selectedId) draw.selectFeature(selectedId);
    else if (draw.getMode() === 'select') shapes.forEach(({ id }) => draw.deselectFeature(id));
  }, [draw, shapes, selectedId]);

  return null;
}

import { createRange } from '@/domain/collections';
import { drawDimensionLine } from '@/domain/drawing/drawDimensionLine';
import type { Picture } from '@/domain/drawing/picture';
import { serializePicture } from '@/domain/drawing/svgMarkup';
import { convertToDegrees, getVectorAngle } from '@/domain/geometry/angle';
import { type Bounds, getBoundsCenter } from '@/domain/geometry/bounds';
import { getRightNormal, offsetPoint } from '@/domain/geometry/point';
import { getSegmentDirection, getSegmentLength, getSegmentMidpoint, type Segment } from '@/domain/geometry/segment';
import type { Formatters } from '@/i18n/formatters';
import { formatFixed, isolateLeftToRight } from '@/i18n/numberFormat';
import { LIGHT_COLORS } from '@/theme/colors';
import type { Point } from '@/types/entities';

import { markup, type Markup } from './markup';
import { BODY_WIDTH, PIXELS_PER_METER, TITLE_HEIGHT } from './pageLayout';

export interface DrawingDimension {
  readonly segment: Segment;
  /** Pixels to the right of `segment`. */
  readonly offset: number;
}

export interface DrawingLabel {
  readonly center: Point;
  readonly widthM: number;
  readonly heightM: number;
  readonly name: string;
  /** Lines under the name. Those that do not fit are left out. */
  readonly details: readonly string[];
}

interface ScaledDrawing extends Picture {
  readonly title: string;
  readonly dimensions: readonly DrawingDimension[];
  readonly labels?: readonly DrawingLabel[];
  readonly northAngleDeg?: number;
}

const SCALE_DENOMINATORS = [50, 75, 100, 125, 150, 200, 250, 300, 400, 500, 750];
const CAPTION_HEIGHT = 44;
const CHARACTER_WIDTH = 5;
const LABEL_LINE_HEIGHT = 12;
const MIN_LABEL_WIDTH = 52;
const MIN_DIMENSION_LENGTH = 20;
const SCALE_BAR_STEP_COUNT = 5;

/** The largest customary scale at which `bounds` fits. */
function chooseScaleDenominator({ minX, minY, maxX, maxY }: Bounds, width: number, height: number): number {
  const minDenominator = Math.max((maxX - minX) / width, (maxY - minY) / height) * PIXELS_PER_METER;
  return SCALE_DENOMINATORS.find((value) => value >= minDenominator) ?? Math.ceil(minDenominator / 500) * 500;
}

function renderScaleBar(denominator: number, { formatQuantity }: Formatters): Markup {
  const stepM = Math.ceil(denominator / 200);
  const stepWidth = (stepM * PIXELS_PER_METER) / denominator;
  const steps = createRange(SCALE_BAR_STEP_COUNT).map(() => markup`<i style="width:${stepWidth}px"></i>`);
  return markup`<div class="scale-bar"><bdi>0</bdi>${steps}<bdi>${formatQuantity(stepM * steps.length, 'm')}</bdi></div>`;
}

function renderNorthArrow(angleDeg: number, { t }: Formatters): Markup {
  return markup`<div class="north"><b>${t('exporting.pdf.north')}</b><svg width="30" height="30" viewBox="-15 -15 30 30">
    <circle r="14" fill="none" stroke="${LIGHT_COLORS.outline}"/>
    <path d="M0 -11L6 8L0 4L-6 8Z" fill="currentColor" transform="rotate(${angleDeg})"/>
  </svg></div>`;
}

/** A titled drawing of `totalHeight` at a stated scale. Its text is HTML over the SVG, where Arabic is always shaped. */
export function renderScaledDrawing(drawing: ScaledDrawing, totalHeight: number, formatters: Formatters): Markup {
  const height = totalHeight - TITLE_HEIGHT - CAPTION_HEIGHT;
  const margin = Math.max(0, ...drawing.dimensions.map(({ offset }) => Math.abs(offset))) + LABEL_LINE_HEIGHT / 2;
  const denominator = chooseScaleDenominator(drawing.bounds, BODY_WIDTH - 2 * margin, height - 2 * margin);
  const pixelsPerMeter = PIXELS_PER_METER / denominator;
  const center = getBoundsCenter(drawing.bounds);
  const minX = center.x - BODY_WIDTH / pixelsPerMeter / 2;
  const minY = center.y - height / pixelsPerMeter / 2;
  const formatPosition = ({ x, y }: Point) =>
    `left:${((x - minX) * pixelsPerMeter).toFixed(1)}px;top:${((y - minY) * pixelsPerMeter).toFixed(1)}px`;

  function renderDimensionText({ segment, offset }: DrawingDimension): Markup {
    const direction = getSegmentDirection(segment);
    const point = offsetPoint(getSegmentMidpoint(segment), getRightNormal(direction), offset / pixelsPerMeter);
    // Text reads from the bottom or from the right of the page.
    const angleDeg = ((Math.round(convertToDegrees(getVectorAngle(direction))) + 270) % 180) - 90;
    const style = `${formatPosition(point)};transform:translate(-50%,-50%) rotate(${angleDeg}deg)`;
    return markup`<span class="dimension" style="${style}">${formatFixed(getSegmentLength(segment))}</span>`;
  }

  function renderLabel({ center: point, widthM, heightM, name, details }: DrawingLabel): Markup {
    const width = Math.max(MIN_LABEL_WIDTH, Math.round(widthM * pixelsPerMeter));
    const lines = details
      .filter((line) => line.length * CHARACTER_WIDTH <= width)
      .filter((_, index) => (index + 2) * LABEL_LINE_HEIGHT <= heightM * pixelsPerMeter)
      .map((line) => markup`<bdi>${line}</bdi>`);
    return markup`<div class="label" style="${formatPosition(point)};max-width:${width}px"><b dir="auto">${name}</b>${lines}</div>`;
  }

  const dimensions = drawing.dimensions.filter(
    ({ segment }) => getSegmentLength(segment) * pixelsPerMeter >= MIN_DIMENSION_LENGTH,
  );
  const picture = {
    shapes: [
      ...drawing.shapes,
      ...dimensions.map(({ segment, offset }) =>
        drawDimensionLine(segment, LIGHT_COLORS.supportingText, pixelsPerMeter, offset),
      ),
    ],
    bounds: { minX, minY, maxX: 2 * center.x - minX, maxY: 2 * center.y - minY },
  };
  return markup`<h2>${drawing.title}</h2>
    <div class="drawing">
      ${{ html: serializePicture(picture, BODY_WIDTH, height) }}
      ${dimensions.map(renderDimensionText)}${(drawing.labels ?? []).map(renderLabel)}
    </div>
    <div class="caption" style="height:${CAPTION_HEIGHT}px">
      ${renderScaleBar(denominator, formatters)}
      <p>${formatters.t('exporting.pdf.scale', { ratio: isolateLeftToRight(`1:${denominator}`) })}</p>
      ${drawing.northAngleDeg === undefined ? null : renderNorthArrow(drawing.northAngleDeg, formatters)}
    </div>`;
}

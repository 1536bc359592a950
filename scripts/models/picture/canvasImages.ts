const CHANNEL_COUNT = 4;
const ALPHA_OFFSET = 3;
const MAX_CHANNEL_VALUE = 255;

export function createCanvasContext({ width, height }: { width: number; height: number }): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!context) throw new Error('The browser has no 2D context');
  return context;
}

/** Difference matting: a pixel is as transparent as it differs between the two backgrounds. */
export function recoverTransparency(onBlack: ImageData, onWhite: ImageData): ImageData {
  const channels = onBlack.data.map((value, index) => {
    const redIndex = index - (index % CHANNEL_COUNT);
    const alpha = 1 - ((onWhite.data[redIndex] ?? 0) - (onBlack.data[redIndex] ?? 0)) / MAX_CHANNEL_VALUE;
    return index === redIndex + ALPHA_OFFSET ? alpha * MAX_CHANNEL_VALUE : value / alpha;
  });
  return new ImageData(channels, onBlack.width);
}

function getVisibleRectangle({ data, width, height }: ImageData) {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      if (data[(row * width + column) * CHANNEL_COUNT + ALPHA_OFFSET] === 0) continue;
      left = Math.min(left, column);
      top = Math.min(top, row);
      right = Math.max(right, column + 1);
      bottom = row + 1;
    }
  }
  return { left, top, width: right - left, height: bottom - top };
}

/** Removes the transparent margins of `image`, and scales what remains to `widthPx`. */
export function cropAndScale(image: ImageData, widthPx: number): HTMLCanvasElement {
  const { left, top, ...size } = getVisibleRectangle(image);
  const cropped = createCanvasContext(size);
  cropped.putImageData(image, -left, -top);

  const heightPx = Math.round((widthPx * size.height) / size.width);
  const scaled = createCanvasContext({ width: widthPx, height: heightPx });
  scaled.imageSmoothingQuality = 'high';
  scaled.drawImage(cropped.canvas, 0, 0, widthPx, heightPx);
  return scaled.canvas;
}

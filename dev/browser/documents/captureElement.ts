const PIXEL_RATIO = 2;

/** Returns a PNG of `element`, drawn through an SVG `foreignObject`. Web fonts are not embedded. */
export async function captureElement(element: HTMLElement): Promise<Uint8Array> {
  const { width, height } = element.getBoundingClientRect();
  const markup = new XMLSerializer().serializeToString(cloneWithStyles(element));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><foreignObject width="100%" height="100%">${markup}</foreignObject></svg>`;

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();

  const canvas = new OffscreenCanvas(width * PIXEL_RATIO, height * PIXEL_RATIO);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/png' });
  return new Uint8Array(await blob.arrayBuffer());
}

function cloneWithStyles(node: Node): Node {
  if (!(node instanceof HTMLElement)) return node.cloneNode(true);

  const clone =
    node instanceof HTMLCanvasElement
      ? Object.assign(new Image(), { src: node.toDataURL() })
      : (node.cloneNode() as HTMLElement);
  const style = getComputedStyle(node);
  for (const property of Array.from(style)) {
    clone.style.setProperty(property, style.getPropertyValue(property));
  }
  clone.append(...Array.from(node.childNodes, cloneWithStyles));
  return clone;
}

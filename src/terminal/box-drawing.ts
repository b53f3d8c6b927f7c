/** Draws box, block and Powerline characters as paths. A font's glyphs leave gaps between rows. */

export interface CellMetrics {
  cellWidth: number;
  rowHeight: number;
}

const FIRST_LINE_CODE = 0x2500;
const FIRST_BLOCK_CODE = 0x2580;
const FIRST_QUADRANT_CODE = 0x2596;
const ARC_CHARACTERS = '╭╮╯╰';
const POWERLINE_RIGHT = '\ue0b0';
const POWERLINE_LEFT = '\ue0b2';
/** Leaves the diagonals to the font. */
const DRAWN_CHARACTER = /^[\u2500-\u2570\u2574-\u259f\ue0b0\ue0b2]$/;
const SHADE_OPACITIES: Record<string, number> = {
  '░': 0.25,
  '▒': 0.5,
  '▓': 0.75,
};
const STROKE = 1;

/** Each character's left, up, right and down arm: 0 is none, 1 light, 2 heavy and 3 double. */
const ARMS = [
  '1010 2020 0101 0202 1010 2020 0101 0202', // ─━│┃┄┅┆┇
  '1010 2020 0101 0202 0011 0021 0012 0022', // ┈┉┊┋┌┍┎┏
  '1001 2001 1002 2002 0110 0120 0210 0220', // ┐┑┒┓└┕┖┗
  '1100 2100 1200 2200 0111 0121 0211 0112', // ┘┙┚┛├┝┞┟
  '0212 0221 0122 0222 1101 2101 1201 1102', // ┠┡┢┣┤┥┦┧
  '1202 2201 2102 2202 1011 2011 1021 2021', // ┨┩┪┫┬┭┮┯
  '1012 2012 1022 2022 1110 2110 1120 2120', // ┰┱┲┳┴┵┶┷
  '1210 2210 1220 2220 1111 2111 1121 2121', // ┸┹┺┻┼┽┾┿
  '1211 1112 1212 2211 1221 2112 1122 2221', // ╀╁╂╃╄╅╆╇
  '2122 2212 1222 2222 1010 2020 0101 0202', // ╈╉╊╋╌╍╎╏
  '3030 0303 0031 0013 0033 3001 1003 3003', // ═║╒╓╔╕╖╗
  '0130 0310 0330 3100 1300 3300 0131 0313', // ╘╙╚╛╜╝╞╟
  '0333 3101 1303 3303 3031 1013 3033 3130', // ╠╡╢╣╤╥╦╧
  '1310 3330 3131 1313 3333 0011 1001 1100', // ╨╩╪╫╬╭╮╯
  '0110 0000 0000 0000 1000 0100 0010 0001', // ╰╱╲╳╴╵╶╷
  '2000 0200 0020 0002 1020 0102 2010 0201', // ╸╹╺╻╼╽╾╿
].flatMap(row => row.split(' '));
const DOUBLE = 3;

/** Left, top, right and bottom of U+2580 to U+2595, in eighths of the cell. */
const BLOCKS = [
  '0084 0788 0688 0588 0488 0388 0288 0188', // ▀▁▂▃▄▅▆▇
  '0088 0078 0068 0058 0048 0038 0028 0018', // █▉▊▋▌▍▎▏
  '4088 0088 0088 0088 0081 7088', // ▐░▒▓▔▕
].flatMap(row => row.split(' '));

/** The blocks that make up U+2596 to U+259F: ▖▗▘▙▚▛▜▝▞▟ */
const QUADRANTS = [
  ['0448'],
  ['4488'],
  ['0044'],
  ['0044', '0488'],
  ['0044', '4488'],
  ['0084', '0448'],
  ['0084', '4488'],
  ['4084'],
  ['4084', '0448'],
  ['4084', '0488'],
];

export function isDrawnCharacter(character: string): boolean {
  return DRAWN_CHARACTER.test(character);
}

export function getShapeOpacity(character: string): number {
  return SHADE_OPACITIES[character] ?? 1;
}

function createRectangle(
  left: number,
  top: number,
  right: number,
  bottom: number,
): string {
  return `M${left} ${top}H${right}V${bottom}H${left}Z`;
}

function createLines(
  arms: number[],
  x: number,
  { cellWidth, rowHeight }: CellMetrics,
): string {
  const centerX = Math.floor(x + cellWidth / 2) + STROKE / 2;
  const centerY = Math.floor(rowHeight / 2) + STROKE / 2;
  const edges = [x, 0, x + cellWidth, rowHeight];
  return arms
    .flatMap((weight, direction) => {
      if (weight === 0) {
        return [];
      }
      const isHorizontal = direction % 2 === 0;
      const [along, across] = isHorizontal
        ? [centerX, centerY]
        : [centerY, centerX];
      const sideArms = isHorizontal ? [arms[1], arms[3]] : [arms[0], arms[2]];
      const halfWidth = weight === 2 ? STROKE : STROKE / 2;
      return (weight === DOUBLE ? [-1, 1] : [0]).map(side => {
        // A double line's inner stroke stops short of the centre, and its outer one passes it.
        const isInner = side !== 0 && sideArms[(side + 1) / 2] === DOUBLE;
        const reach = sideArms.includes(DOUBLE)
          ? isInner
            ? -STROKE
            : STROKE
          : 0;
        const end = along + (direction < 2 ? 1 : -1) * (reach + halfWidth);
        const from = Math.min(edges[direction], end);
        const to = Math.max(edges[direction], end);
        const near = across + side * STROKE - halfWidth;
        const far = near + 2 * halfWidth;
        return isHorizontal
          ? createRectangle(from, near, to, far)
          : createRectangle(near, from, far, to);
      });
    })
    .join('');
}

function createArc(
  arms: number[],
  x: number,
  { cellWidth, rowHeight }: CellMetrics,
): string {
  const left = Math.floor(x + cellWidth / 2);
  const top = Math.floor(rowHeight / 2);
  const edgeX = arms[0] ? x : x + cellWidth;
  const edgeY = arms[1] ? 0 : rowHeight;
  const [innerX, outerX] = arms[0]
    ? [left, left + STROKE]
    : [left + STROKE, left];
  const [innerY, outerY] = arms[1] ? [top, top + STROKE] : [top + STROKE, top];
  const bendY = (top + edgeY) / 2;
  return (
    `M${edgeX} ${innerY}Q${innerX} ${innerY} ${innerX} ${bendY}V${edgeY}` +
    `H${outerX}V${bendY}Q${outerX} ${outerY} ${edgeX} ${outerY}Z`
  );
}

function createBlock(
  eighths: string,
  x: number,
  { cellWidth, rowHeight }: CellMetrics,
): string {
  const [left, top, right, bottom] = [...eighths].map(
    digit => Number(digit) / 8,
  );
  return createRectangle(
    x + left * cellWidth,
    top * rowHeight,
    x + right * cellWidth,
    bottom * rowHeight,
  );
}

/** Returns the SVG path to fill for `character` in column `col`. */
export function createShapePath(
  character: string,
  col: number,
  metrics: CellMetrics,
): string {
  const x = col * metrics.cellWidth;
  const code = character.charCodeAt(0);
  if (character === POWERLINE_RIGHT || character === POWERLINE_LEFT) {
    const ends = [x, x + metrics.cellWidth];
    const [baseX, tipX] = character === POWERLINE_RIGHT ? ends : ends.reverse();
    return `M${baseX} 0L${tipX} ${metrics.rowHeight / 2}L${baseX} ${metrics.rowHeight}Z`;
  }
  if (code >= FIRST_BLOCK_CODE) {
    const blocks = QUADRANTS[code - FIRST_QUADRANT_CODE] ?? [
      BLOCKS[code - FIRST_BLOCK_CODE],
    ];
    return blocks.map(block => createBlock(block, x, metrics)).join('');
  }
  const arms = [...ARMS[code - FIRST_LINE_CODE]].map(Number);
  return ARC_CHARACTERS.includes(character)
    ? createArc(arms, x, metrics)
    : createLines(arms, x, metrics);
}

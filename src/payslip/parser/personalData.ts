import { hasOnlyTags } from './labels/classifyLabel';
import { listFoldedWords } from './labels/foldText';
import { isTextCell, type Cell, type TextCell } from './layout/cells';
import { measureOverlap } from './layout/rows';

/** Common given names, folded, for a name that is printed without a label. */
const GIVEN_NAMES = new Set(
  `abdullah adem ahmet ali alper arzu asli ayhan aylin aynur ayse aysel bahar baris berk betul bilal buse burak
  burcu busra can canan cem cemal cengiz cigdem deniz derya dilek duygu ebru ece elif emine emre enes engin ercan
  erdal erdem eren erhan erkan esra fadime fatih fatma ferhat filiz furkan gamze gizem gokhan gul gulsum hacer
  hakan halil hamza hasan hatice havva hulya huseyin ibrahim irem ismail kadir kemal kubra leyla mahmut mehmet
  melek melike merve meryem metin muhammed muhammet murat musa mustafa nur nurcan oguz okan omer onur orhan osman
  ozge ozgur ozlem pinar rabia ramazan recep salih seda selin selim semra serkan serpil sevgi sevim sibel sinan
  songul suleyman sultan tolga tugba ugur umut volkan yasemin yasin yavuz yunus yusuf zehra zeynep`.split(
    /\s+/,
  ),
);

function isPersonLabel(cell: Cell): boolean {
  return isTextCell(cell) && (cell.tags.has('person') || hasOnlyTags(cell.tags, ['worker']));
}

function hasIdentifier(cell: Cell): boolean {
  return /[\d*]{10}|TR\d\d/.test(cell.text.replace(/ /g, ''));
}

/** Returns the folded words that may be a name: those beside or below a name label, or beside an identifier. */
export function listPersonWords(rows: Cell[][]): string[] {
  const nameCells = rows.flatMap((row, rowIndex) =>
    row.flatMap((cell, index) => {
      if (hasIdentifier(cell)) {
        return [row[index - 1], cell, row[index + 1]];
      }
      if (!isPersonLabel(cell)) {
        return [];
      }
      const rowsBelow = rows.slice(rowIndex + 1, rowIndex + 3).flat();
      const isColumnHeader = !cell.text.endsWith(':') && row.length > 2 && row.every(isTextCell);
      return [
        cell,
        row[index + 1],
        ...rowsBelow.filter((below) => isColumnHeader && measureOverlap(cell, below) > 0),
      ];
    }),
  );
  return nameCells
    .filter((cell): cell is TextCell => cell !== undefined && isTextCell(cell))
    .flatMap((cell) => listFoldedWords(cell.text));
}

export function hasPersonalData(label: string, personWords: ReadonlySet<string>): boolean {
  const hasName = listFoldedWords(label).some((word) => personWords.has(word) || GIVEN_NAMES.has(word));
  return hasName || /\d{5}|TR\d\d/i.test(label.replace(/[ *]/g, ''));
}

import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { Parser } from 'htmlparser2';

export interface FailedFormula {
  rowIndex: number;
  columnIndex: number;
  /** Such as `#N/A`. Empty when the workbook holds no result of the formula. */
  errorText: string;
}

type Attributes = Record<string, string | undefined>;

interface ElementVisitor {
  onOpen(name: string, attributes: Attributes): void;
  /** `text` is the content of an element without children. */
  onClose?(name: string, text: string): void;
}

const removeNamespacePrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

function visitElements(workbook: Buffer, entryPath: string, visitor: ElementVisitor): void {
  const content = unzipSync(workbook, { filter: entry => entry.name === entryPath })[entryPath];
  if (!content) throw new Error(`The archive lacks an entry: entryPath=${entryPath}`);
  let text = '';
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        text = '';
        visitor.onOpen(removeNamespacePrefix(name), attributes);
      },
      ontext: chunk => (text += chunk),
      onclosetag: name => visitor.onClose?.(removeNamespacePrefix(name), text),
    },
    { xmlMode: true },
  );
  parser.end(strFromU8(content));
}

function listElements(workbook: Buffer, entryPath: string, elementName: string): Attributes[] {
  const elements: Attributes[] = [];
  visitElements(workbook, entryPath, {
    onOpen(name, attributes) {
      if (name === elementName) elements.push(attributes);
    },
  });
  return elements;
}

function getFirstSheetPath(workbook: Buffer): string {
  const [sheet = {}] = listElements(workbook, 'xl/workbook.xml', 'sheet');
  const relationshipId = Object.entries(sheet).find(([name]) => name.endsWith(':id'))?.[1];
  const relationships = listElements(workbook, 'xl/_rels/workbook.xml.rels', 'Relationship');
  const target = relationships.find(relationship => relationship.Id === relationshipId)?.Target;
  if (!target) throw new Error(`The first sheet has no relationship: relationshipId=${relationshipId}`);
  return path.posix.resolve('/xl', target).slice(1);
}

/** Converts a reference such as `AB12` to zero-based indexes. */
function parseCellReference(reference: string): Omit<FailedFormula, 'errorText'> {
  const letters = [...reference.replace(/\d/g, '')];
  const columnNumber = letters.reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
  return { rowIndex: Number(reference.replace(/\D/g, '')) - 1, columnIndex: columnNumber - 1 };
}

/** Lists the first sheet's error cells and formulas without a result, which read-excel-file reads as empty. */
export function findFailedFormulas(workbook: Buffer): FailedFormula[] {
  const failedFormulas: FailedFormula[] = [];
  let cell: { attributes: Attributes; hasFormula?: boolean; value?: string } = { attributes: {} };

  function checkCell(): void {
    const { r: reference = '', t: type } = cell.attributes;
    // Only a text formula (type `str`) can have an empty result.
    const hasResult = type === 'str' ? cell.value !== undefined : Boolean(cell.value);
    if (type === 'e' || (cell.hasFormula && !hasResult)) {
      failedFormulas.push({ ...parseCellReference(reference), errorText: cell.value ?? '' });
    }
  }

  visitElements(workbook, getFirstSheetPath(workbook), {
    onOpen(name, attributes) {
      if (name === 'c') cell = { attributes };
    },
    onClose(name, text) {
      if (name === 'f') cell.hasFormula = true;
      if (name === 'v' || name === 't') cell.value = text;
      if (name === 'c') checkCell();
    },
  });
  return failedFormulas;
}

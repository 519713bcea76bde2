import { financialYearOf } from '../../dates';
import { type DocumentNumber, numberText, stageOf, STAGES, type Version } from '../../records';
import { insertRows } from '../bulk';
import { type Database, flag, type Tables } from '../tables';
import { type Derivation, takeOut, type Write } from './derivation';
import { deriveDocumentLines } from './document-lines';

function replacedProposal(number: DocumentNumber | null): number | null {
  if (!number) return null;
  const proposed = Number.parseInt(number.provisional.slice(number.prefix.length), 10);
  return Number.isNaN(proposed) || proposed === number.sequence ? null : proposed;
}

function documentRow(
  source: number,
  { id, deleted, data: document }: Version<'document'>,
): Tables['documents'] {
  return {
    source,
    id,
    kind: document.kind,
    state: deleted ? 'deleted' : document.state,
    date: document.date,
    madeBy: document.madeBy,
    number: numberText(document.number),
    provisionalNumber: document.number?.provisional ?? '',
    sequence: document.number?.sequence ?? null,
    proposedSequence: replacedProposal(document.number),
    confirmed: flag(document.number?.confirmed ?? false),
    partyId: document.party?.id ?? null,
    partyName: document.party?.name ?? '',
    partyGstin: document.party?.gstin ?? '',
    shopGstin: document.shop.gstin,
    placeOfSupply: document.placeOfSupply,
    tax: document.tax,
    claimsCredit: flag(document.claimsCredit ?? false),
    originalId: document.original?.id ?? null,
    supplierNumber: document.supplierBill?.number || null,
    taxableTotal: document.taxableTotal,
    cgst: document.cgst,
    sgst: document.sgst,
    igst: document.igst,
    roundOff: document.roundOff,
    grandTotal: document.grandTotal,
  };
}

async function deriveDocuments(db: Database, { written, replaced }: Write): Promise<void> {
  const rows = written.flatMap(({ source, version }) => {
    if (version.table !== 'document' || stageOf(version) === STAGES.deletedDraft) return [];
    return documentRow(source, version);
  });
  await takeOut(db, 'documents', replaced);
  await insertRows(db, 'documents', rows);
}

async function deriveConversions(db: Database, { written, replaced }: Write): Promise<void> {
  const rows = written.flatMap(({ source, version }) => {
    if (version.table !== 'document' || stageOf(version) !== STAGES.issued) return [];
    const { sourceId } = version.data;
    return sourceId ? { source, fromId: sourceId, toId: version.id } : [];
  });
  await takeOut(db, 'conversions', replaced);
  await insertRows(db, 'conversions', rows);
}

export function raiseSequences(db: Database, rows: Tables['sequences'][]): Promise<void> {
  const keepHighest = 'on conflict do update set highest = max(highest, excluded.highest)';
  return insertRows(db, 'sequences', rows, keepHighest);
}

function deriveSequences(db: Database, { written }: Write): Promise<void> {
  const rows = written.flatMap(({ version }) => {
    if (version.table !== 'document' || !version.data.number) return [];
    const { kind, date, number } = version.data;
    return { kind, year: financialYearOf(date), highest: number.sequence };
  });
  return raiseSequences(db, rows);
}

export const DOCUMENT_DERIVATIONS: Derivation[] = [
  deriveDocuments,
  deriveDocumentLines,
  deriveConversions,
  deriveSequences,
];

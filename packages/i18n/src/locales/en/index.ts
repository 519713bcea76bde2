import account from './account.json';
import backup from './backup.json';
import banking from './banking.json';
import catalogues from './catalogues.json';
import common from './common.json';
import counter from './counter.json';
import desktop from './desktop.json';
import documents from './documents.json';
import entry from './entry.json';
import expenses from './expenses.json';
import home from './home.json';
import importing from './importing.json';
import items from './items.json';
import lock from './lock.json';
import parties from './parties.json';
import payments from './payments.json';
import payroll from './payroll.json';
import printing from './printing.json';
import reconciliation from './reconciliation.json';
import recurring from './recurring.json';
import reports from './reports.json';
import settings from './settings.json';
import staff from './staff.json';
import stock from './stock.json';
import sync from './sync.json';

export default {
  account,
  backup,
  banking,
  catalogues,
  common,
  counter,
  desktop,
  documents,
  entry,
  expenses,
  home,
  importing,
  items,
  lock,
  parties,
  payments,
  payroll,
  printing,
  reconciliation,
  recurring,
  reports,
  settings,
  staff,
  stock,
  sync,
};

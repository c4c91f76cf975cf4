import common from './common.json';
import home from './editor/home.json';
import lists from './editor/lists.json';
import forms from './editor/forms.json';
import fields from './editor/fields.json';
import validation from './editor/validation.json';
import media from './editor/media.json';
import session from './editor/session.json';
import publish from './editor/publish.json';
import changes from './editor/changes.json';
import history from './editor/history.json';
import drafts from './editor/drafts.json';
import spreadsheets from './editor/spreadsheets.json';
import crops from './reader/crops.json';
import main from './reader/main.json';
import pest from './reader/pest.json';
import tables from './reader/tables.json';
import product from './reader/product.json';
import settings from './reader/settings.json';
import glossary from './reader/glossary.json';
import search from './reader/search.json';
import finder from './reader/finder.json';
import sprayLog from './reader/sprayLog.json';
import whatChanged from './reader/whatChanged.json';

export default {
  common,
  editor: {
    home,
    lists,
    forms,
    fields,
    validation,
    media,
    session,
    publish,
    changes,
    history,
    drafts,
    spreadsheets,
  },
  reader: {
    crops,
    main,
    pest,
    tables,
    product,
    settings,
    glossary,
    search,
    finder,
    sprayLog,
    whatChanged,
  },
};

import {account} from './account';
import {apiKeys} from './apiKeys';
import {auth} from './auth';
import {changes} from './changes';
import {common} from './common';
import {deleteAccount} from './deleteAccount';
import {detail} from './detail';
import {disputes} from './disputes';
import {errors} from './errors';
import {csvExport} from './export';
import {handover} from './handover';
import {inbox} from './inbox';
import {parcels} from './parcels';
import {photos} from './photos';
import {plan} from './plan';
import {proof} from './proof';
import {register} from './register';
import {scan} from './scan';
import {sticker} from './sticker';
import {validation} from './validation';
import {verification} from './verification';

export const en = {
  account,
  apiKeys,
  auth,
  changes,
  common,
  deleteAccount,
  detail,
  disputes,
  errors,
  export: csvExport,
  handover,
  inbox,
  parcels,
  photos,
  plan,
  proof,
  register,
  scan,
  sticker,
  validation,
  verification,
};

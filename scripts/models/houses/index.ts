import { ASIR_VILLA } from './asirVilla';
import { CORNICHE_VILLA } from './cornicheVilla';
import { DIRIYAH_HOUSE } from './diriyahHouse';
import { HEJAZ_TOWNHOUSE } from './hejazTownhouse';
import { NAJD_VILLA } from './najdVilla';
import { SIDRA_HOUSE } from './sidraHouse';
import { TIHAMA_HOUSE } from './tihamaHouse';
import { TUWAIQ_VILLA } from './tuwaiqVilla';

export const HOUSES = [
  SIDRA_HOUSE,
  TIHAMA_HOUSE,
  DIRIYAH_HOUSE,
  HEJAZ_TOWNHOUSE,
  ASIR_VILLA,
  NAJD_VILLA,
  CORNICHE_VILLA,
  TUWAIQ_VILLA,
];

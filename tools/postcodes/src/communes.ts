import { group } from 'd3-array';
import { readPackageJson } from './packageFiles';

/** A commune of metropolitan France, or an arrondissement of Paris, Lyon or Marseille. */
export type Commune = {
  inseeCode: string;
  /** INSEE codes of the communes that merged into this one. */
  formerInseeCodes: string[];
  name: string;
  isArrondissement: boolean;
  departmentCode: string;
  districtCode?: string;
  /** Code of the intercommunal group (EPCI). A few islands belong to none. */
  epciCode?: string;
  postcodes: string[];
  population: number;
};

type EtalabCommune = {
  code: string;
  nom: string;
  type: 'commune-actuelle' | 'commune-associee' | 'commune-deleguee' | 'arrondissement-municipal';
  zone: string;
  departement: string;
  arrondissement?: string;
  /** Parent of an arrondissement. */
  commune?: string;
  /** Parent of a delegated or associated commune. */
  chefLieu?: string;
  anciensCodes?: string[];
  codesPostaux?: string[];
  population?: number;
};

type EtalabEpci = { code: string; membres: { code: string }[] };

const DATA_DIRECTORY = '@etalab/decoupage-administratif/data';

export function loadCommunes(): Commune[] {
  const records = readPackageJson<EtalabCommune[]>(`${DATA_DIRECTORY}/communes.json`);
  const epciCodeByInseeCode = loadEpciCodes();
  const mergedRecordsByParent = group(records, (record) => record.chefLieu);
  // Paris, Lyon and Marseille each repeat all the postcodes of their arrondissements.
  const parentCityCodes = new Set(records.map((record) => record.commune));

  return records
    .filter((record) => record.zone === 'metro' && !parentCityCodes.has(record.code))
    .filter(({ type }) => type === 'commune-actuelle' || type === 'arrondissement-municipal')
    .map((record) => ({
      inseeCode: record.code,
      formerInseeCodes: [
        ...(record.anciensCodes ?? []),
        ...(mergedRecordsByParent.get(record.code) ?? []).map((merged) => merged.code),
      ],
      name: record.nom,
      isArrondissement: record.type === 'arrondissement-municipal',
      departmentCode: record.departement,
      districtCode: record.arrondissement,
      epciCode: epciCodeByInseeCode.get(record.commune ?? record.code),
      postcodes: record.codesPostaux ?? [],
      population: record.population ?? 0,
    }));
}

export function groupCommunesByPostcode<T extends Commune>(communes: T[]): Map<string, T[]> {
  const communesByPostcode = new Map<string, T[]>();
  for (const commune of communes) {
    for (const postcode of commune.postcodes) {
      communesByPostcode.set(postcode, [...(communesByPostcode.get(postcode) ?? []), commune]);
    }
  }
  return communesByPostcode;
}

function loadEpciCodes(): Map<string, string> {
  const epcis = readPackageJson<EtalabEpci[]>(`${DATA_DIRECTORY}/epci.json`);
  return new Map(epcis.flatMap((epci) => epci.membres.map((member) => [member.code, epci.code])));
}

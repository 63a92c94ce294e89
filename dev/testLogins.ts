export const TEST_PASSWORD = 'skaftin-dev';

export const RESIDENCE_NAMES = ['Protea House', 'Aloe Court', 'Baobab Hall'] as const;
type ResidenceName = (typeof RESIDENCE_NAMES)[number];
export type DiningPlanName =
  'Full board' | 'Lunch and dinner' | 'Breakfast and dinner' | 'Weekday lunch';

export interface TestLogin {
  id: string;
  email: string;
  fullName: string;
}

export interface TestStudent extends TestLogin {
  studentNumber: string;
  cardCode: string;
  residenceName: ResidenceName;
  diningPlanName: DiningPlanName;
}

export interface TestMerchant extends TestLogin {
  shopName: string;
}

function createLogin(id: string, fullName: string): TestLogin {
  return { id, email: `${id}@campus.example`, fullName };
}

function createStudent(
  studentNumber: string,
  fullName: string,
  cardCode: string,
  residenceName: ResidenceName,
  diningPlanName: DiningPlanName = 'Full board',
): TestStudent {
  const login = createLogin(studentNumber.toLowerCase(), fullName);
  return { ...login, studentNumber, cardCode, residenceName, diningPlanName };
}

function createMerchant(id: string, fullName: string, shopName: string): TestMerchant {
  return { ...createLogin(id, fullName), shopName };
}

export const STUDENTS = {
  lerato: createStudent('MKNLER004', 'Lerato Mokoena', '6001000417', 'Protea House'),
  andre: createStudent('DPRAND011', 'André du Preez', '6001000902', 'Protea House'),
  zoe: createStudent('0712345', "Zoë O'Neill", '6001001133', 'Aloe Court', 'Breakfast and dinner'),
  aisha: createStudent('PTLAIS007', 'Aisha Patel', '6001001580', 'Aloe Court'),
  johan: createStudent('VNTJOH002', 'Johan Venter', '6001001764', 'Aloe Court', 'Lunch and dinner'),
  nomvula: createStudent('ZLXNOM015', 'Nomvula Zulu', '6001002291', 'Protea House'),
  kagiso: createStudent('MLFKAG003', 'Kagiso Molefe', '6001002648', 'Baobab Hall', 'Weekday lunch'),
  priya: createStudent('NDXPRI009', 'Priya Naidoo', '6001003015', 'Baobab Hall'),
  luthando: createStudent('MBKLUT006', 'Luthando Mbeki', '6001003372', 'Protea House'),
  chloe: createStudent('ADMCHL001', 'Chloé Adams', '6001003806', 'Baobab Hall'),
};

/** The dev panel scans these students, so the seed gives them no activity today. */
export const PANEL_STUDENTS = [STUDENTS.lerato, STUDENTS.andre, STUDENTS.zoe];

/** On the roster, without an account. */
export const UNREGISTERED_STUDENTS = {
  sipho: createStudent('NDLSIP021', 'Sipho Ndlovu', '6001004129', 'Protea House'),
  fatima: createStudent('ISMFAT008', 'Fatima Ismail', '6001004553', 'Aloe Court'),
  tshepo: createStudent('MHLTSH012', 'Tshepo Mahlangu', '6001004987', 'Baobab Hall'),
};

export const MERCHANTS = {
  kotaCorner: createMerchant('kota', 'Thabo Nkosi', 'Kota Corner'),
  libraryCafe: createMerchant('cafe', 'Marike Botha', 'Library Café'),
  spiceRoute: createMerchant('spice', 'Yusuf Moosa', 'Spice Route'),
};

export const SCANNER = createLogin('scanner', 'Sibongile Dlamini');
export const PENDING_SCANNER = createLogin('bongani', 'Bongani Sithole');
export const PENDING_MERCHANT = createMerchant('greenbowl', 'Anele Jacobs', 'Green Bowl');

/** Campus set-up assigns the admin's id. */
export const ADMIN = { email: 'admin@campus.example', fullName: 'Naledi Khumalo' };

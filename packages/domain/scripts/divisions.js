// What the source's district codes and names lack, and the changes made since it was drawn.

/** Today's province for the first two digits of a district code, in Korean and English. */
export const PROVINCES = {
  11: ['서울특별시', 'Seoul'],
  26: ['부산광역시', 'Busan'],
  27: ['대구광역시', 'Daegu'],
  28: ['인천광역시', 'Incheon'],
  29: ['전남광주통합특별시', 'Jeonnam-Gwangju'],
  30: ['대전광역시', 'Daejeon'],
  31: ['울산광역시', 'Ulsan'],
  36: ['세종특별자치시', 'Sejong'],
  41: ['경기도', 'Gyeonggi-do'],
  43: ['충청북도', 'Chungcheongbuk-do'],
  44: ['충청남도', 'Chungcheongnam-do'],
  46: ['전남광주통합특별시', 'Jeonnam-Gwangju'],
  47: ['경상북도', 'Gyeongsangbuk-do'],
  48: ['경상남도', 'Gyeongsangnam-do'],
  50: ['제주특별자치도', 'Jeju-do'],
  51: ['강원특별자치도', 'Gangwon-do'],
  52: ['전북특별자치도', 'Jeonbuk'],
};

/** The city between a province and a ward, by the start of the ward's code. */
export const CITIES_WITH_WARDS = {
  29: '광주',
  4111: '수원시',
  4113: '성남시',
  4117: '안양시',
  4119: '부천시',
  4127: '안산시',
  4128: '고양시',
  4146: '용인시',
  4159: '화성시',
  4311: '청주시',
  4413: '천안시',
  4711: '포항시',
  4812: '창원시',
  5211: '전주시',
};

/**
 * Districts made in 2026, as rough boxes cut from the source's older districts. Only their
 * centres are taken from this. 단원구 is cut too, since its largest piece of land is an island.
 */
export const REDRAWN = {
  28110: { 제물포구: { west: 126.59 }, 영종구: { east: 126.59 } },
  28140: { 제물포구: {} },
  28260: { 서해구: { north: 37.572 }, 검단구: { south: 37.572 } },
  41273: { 단원구: { west: 126.7 } },
  41590: {
    만세구: { east: 126.9 },
    효행구: { west: 126.9, east: 127, south: 37.16 },
    병점구: { west: 127, east: 127.06, south: 37.19 },
    동탄구: { west: 127.06, north: 37.22 },
  },
};

/** Official spellings that the rules of pronunciation do not give. */
export const SPELLINGS = { 덕양: 'Deogyang', 밀양: 'Miryang', 통영: 'Tongyeong' };

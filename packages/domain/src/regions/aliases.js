// Keyed by a region's own name, without its province.

/** Short, everyday and older names that are as good as the official one. The usual is first. */
export const ALIASES = {
  서울특별시: ['서울', '서울시'],
  부산광역시: ['부산', '부산시', 'Pusan'],
  대구광역시: ['대구', '대구시', 'Taegu'],
  인천광역시: ['인천', '인천시', 'Inchon'],
  대전광역시: ['대전', '대전시', 'Taejon'],
  울산광역시: ['울산', '울산시'],
  세종특별자치시: ['세종', '세종시'],
  경기도: ['경기', 'Kyonggi'],
  강원특별자치도: ['강원', '강원도', 'Kangwon'],
  충청북도: ['충북', '충청도', 'Chungbuk', 'North Chungcheong'],
  충청남도: ['충남', '충청도', 'Chungnam', 'South Chungcheong'],
  전북특별자치도: ['전북', '전라북도', '전라도', 'Jeollabuk-do', 'North Jeolla'],
  전남광주통합특별시: [
    '전남광주',
    '전남',
    '전라남도',
    '전라도',
    '광주전남',
    'Jeonnam',
    'Jeollanam-do',
    'South Jeolla',
  ],
  광주: ['광주광역시', '광주시', 'Kwangju'],
  경상북도: ['경북', '경상도', 'Gyeongbuk', 'North Gyeongsang'],
  경상남도: ['경남', '경상도', 'Gyeongnam', 'South Gyeongsang'],
  제주특별자치도: ['제주', '제주도', 'Cheju'],
  울릉군: ['울릉도', '독도', 'Ulleungdo', 'Dokdo'],
  강화군: ['강화도'],
  영종구: ['영종도'],
  거제시: ['거제도'],
};

/** The districts that were renamed, split or merged into this one. */
export const FORMER_NAMES = {
  미추홀구: ['남구'],
  제물포구: ['중구', '동구'],
  영종구: ['중구'],
  서해구: ['서구'],
  검단구: ['서구'],
  세종특별자치시: ['연기군'],
  청주시: ['청원군'],
  창원시: ['마산시', '진해시'],
  여주시: ['여주군'],
  당진시: ['당진군'],
  제주시: ['북제주군'],
  서귀포시: ['남제주군'],
};

/** The province that a district has left. */
export const FORMER_PROVINCES = { 군위군: '경상북도' };

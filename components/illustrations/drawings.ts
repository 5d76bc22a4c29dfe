import type { AreaType, Category, Finish } from '@/domain/types';

/** SVG path data. `tinted` shapes are outlined too, and filled with a wash of the line colour. */
export interface Drawing {
  outline: string;
  tinted: string;
}

/** On a 64 × 64 canvas. */
export const CATEGORY_DRAWINGS: Record<Category, Drawing> = {
  kitchen: {
    outline:
      'M10 36h44a2 2 0 0 1 2 2v16a2 2 0 0 1 -2 2h-44a2 2 0 0 1 -2 -2v-16a2 2 0 0 1 2 -2zM5 36h54M32 36v20M20 36v20M16 42v4M24 42v4M38 41h12M18 8v13M14 36v-6a3.5 3.5 0 0 1 7 0M40 8h8v6l7 7H33l7-7zM39 36v-6h10v6M49 31h4',
    tinted:
      'M38.5 45h11a1.5 1.5 0 0 1 1.5 1.5v4a1.5 1.5 0 0 1 -1.5 1.5h-11a1.5 1.5 0 0 1 -1.5 -1.5v-4a1.5 1.5 0 0 1 1.5 -1.5zM10 8h16a2 2 0 0 1 2 2v9a2 2 0 0 1 -2 2h-16a2 2 0 0 1 -2 -2v-9a2 2 0 0 1 2 -2z',
  },
  bathroom: {
    outline:
      'M5 36h54M18 53l-2 4M46 53l2 4M13 36V15a7 7 0 0 1 14 0M21 20a6 5 0 0 1 12 0zM23 25l-1 4M27 25v5M31 25l1 4M42 29a3 3 0 1 0 6 0a3 3 0 1 0 -6 0M50.2 23a1.8 1.8 0 1 0 3.6 0a1.8 1.8 0 1 0 -3.6 0',
    tinted: 'M8 36h48v5a12 12 0 0 1-12 12H20A12 12 0 0 1 8 41z',
  },
  extension: {
    outline:
      'M3 56h58M7 56V26M35 26v30M4 28L21 11l17 17M18 28h6a1 1 0 0 1 1 1v6a1 1 0 0 1 -1 1h-6a1 1 0 0 1 -1 -1v-6a1 1 0 0 1 1 -1zM17 56V44h8v12M35 33l25 5.7M41 56V44h10v12M46 44v12M52 14v10M47 19h10',
    tinted: 'M35 33l22 5v18H35z',
  },
  newBuild: {
    outline:
      'M3 56h58M19 40.5L39 24l20 16.5M35 56V45h8v11M36.5 36a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0M8 56V12h6v44M8 23l6 7-6 7 6 7-6 7M4 12h46L11 5v7M39 12v6',
    tinted: 'M22 56V38l17-14 17 14v18z',
  },
  loftConversion: {
    outline:
      'M3 56h58M12 38v18M52 38v18M26 33v-8l6-5 6 5v8zM32 21v12M44 22v-9h6v15.5M28 56V45h8v11M17 45h5M42 45h5',
    tinted: 'M5 38L32 9l27 29z',
  },
  roofing: {
    outline:
      'M11.5 26h41M8 35h48M26 17l-1 9M38 17l1 9M19 26l-2 9M32 26v9M45 26l2 9M24 35l-1 9M40 35l1 9M39 17V9h7v8M10 44v12M54 44v12M3 56h58',
    tinted: 'M15 17h34l11 27H4z',
  },
  flooring: {
    outline:
      'M10 10h44a3 3 0 0 1 3 3v38a3 3 0 0 1 -3 3h-44a3 3 0 0 1 -3 -3v-38a3 3 0 0 1 3 -3zM7 21h50M7 32h50M7 43h50M40 10v11M22 21v11M44 32v11M28 43v11M13 15.5h9M34 48.5h10M14 37.5h12',
    tinted: 'M22 21h35v11H22zM7 43h21v11H10a3 3 0 0 1-3-3z',
  },
  decorating: {
    outline:
      'M44 15h4a3 3 0 0 1 3 3v7a3 3 0 0 1-3 3H27a3 3 0 0 0-3 3v7M22.5 38h3a2.5 2.5 0 0 1 2.5 2.5v13a2.5 2.5 0 0 1 -2.5 2.5h-3a2.5 2.5 0 0 1 -2.5 -2.5v-13a2.5 2.5 0 0 1 2.5 -2.5zM37 41h22M44 41v5M49 41v8',
    tinted:
      'M12 8h28a4 4 0 0 1 4 4v6a4 4 0 0 1 -4 4h-28a4 4 0 0 1 -4 -4v-6a4 4 0 0 1 4 -4zM39 41h18v13a2 2 0 0 1-2 2H41a2 2 0 0 1-2-2z',
  },
};

/** On a 160 × 64 canvas. */
export const AREA_DRAWINGS: Record<AreaType, Drawing> = {
  rural: {
    outline:
      'M4 58h152M64 58V38M96 58V38M76 58V47h8v11M88 28v-7h5v11M30 58V42M30 48l-5-4M130 58V46M104 50h16M107 47v11M117 47v11M4 50c6-4 10-6 14-6M42 46c8 0 14 2 22 6M140 48c6 0 11 2 16 5M112 14a6 6 0 1 0 12 0a6 6 0 1 0-12 0M44 16l4 3 4-3M54 9l3 2 3-2',
    tinted:
      'M59 39l21-18 21 18zM20 32a10 11 0 1 0 20 0a10 11 0 1 0-20 0M123 38a7 8 0 1 0 14 0a7 8 0 1 0-14 0',
  },
  town: {
    outline:
      'M4 58h152M14 58V34M42 58V34M24 58V47h8v11M24 37h8v5h-8zM48 58V30M84 58V30M53 58V47h8v11M67 47h12v6H67zM54 34h7v6h-7zM71 34h7v6h-7zM91 58V24h18v34M96 33a4 4 0 1 0 8 0a4 4 0 1 0-8 0M96 58v-8a4 4 0 0 1 8 0v8M116 58V38h30v20M121 58V48h7v10M133 48h8v5h-8z',
    tinted: 'M11 34l17-15 17 15zM46 30l6-11h28l6 11zM90 24l10-19 10 19zM114 38l3-8h28l3 8z',
  },
  city: {
    outline:
      'M4 58h152M14 58V34h22v24M20 41h3M28 41h3M20 49h3M28 49h3M66 58V12h26v46M79 12V4M73 20h3M82 20h3M73 28h3M82 28h3M73 36h3M82 36h3M75 58V47h8v11M122 58V30h24v28M128 38h12M128 45h12M128 52h12M47 29h8M47 37h8M47 45h8M104 33v19M110 31v21',
    tinted: 'M40 58V21h22v37zM97 58V27l20-9v40z',
  },
};

/** On a 160 × 64 canvas. */
export const FINISH_DRAWINGS: Record<Finish, Drawing> = {
  basic: {
    outline:
      'M4 58h152M50 58V38h60v20M47 38h66M80 38v20M75 44v5M85 44v5M62 38v-7a4 4 0 0 1 8 0M96 4v12',
    tinted: 'M89 23a7 7 0 0 1 14 0z',
  },
  standard: {
    outline:
      'M4 58h152M32 58V38h96v20M29 38h102M56 38v20M80 38v20M104 38v20M51 44v5M61 44v5M110 44h12M44 38v-7a4 4 0 0 1 8 0M56 6v14M51 15h0M61 15h0M88 6h8v7l8 8H80l8-8zM86 38v-6h12v6',
    tinted: 'M34 6h44v14H34zM85 44h14v9H85z',
  },
  premium: {
    outline:
      'M4 58h152M12 58V8h24v50M12 36h24M31 26v5M31 41v5M50 41v17M110 41v17M60 49h10M62 49v9M68 49v9M90 49h10M92 49v9M98 49v9M62 4v9M80 4v9M98 4v9M76 36v-7a4 4 0 0 1 8 0M134 48V36M134 42l-7-7M134 40l7-7M142 8v10M137 13h10M122 16v6M119 19h6',
    tinted:
      'M46 36h68v5H46zM57 19a5 6 0 0 1 10 0zM75 19a5 6 0 0 1 10 0zM93 19a5 6 0 0 1 10 0zM127 48h14l-2 10h-10z',
  },
};

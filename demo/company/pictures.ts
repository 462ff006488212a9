import sharp from 'sharp';

const drawing = (sky: string, sea: string) => `
<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="675">
  <rect width="1200" height="675" fill="${sky}"/>
  <circle cx="950" cy="170" r="80" fill="#FDE68A"/>
  <path d="M590 110v320H380zM615 170v260h165z" fill="#FFFFFF"/>
  <path d="M350 450h470l-70 85H420z" fill="#1D1283"/>
  <path d="M0 510q100-40 200 0t200 0 200 0 200 0 200 0 200 0v165H0z" fill="${sea}"/>
</svg>`;

const render = (svg: string) => sharp(Buffer.from(svg)).png().toBuffer();

export const boatByDay = () => render(drawing('#93C5FD', '#2563EB'));
export const boatAtDusk = () => render(drawing('#FB9F89', '#5B3FA8'));

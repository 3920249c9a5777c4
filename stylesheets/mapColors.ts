export interface MapColors {
  background: string;
  minorGridLine: string;
  majorGridLine: string;
  /** These two are opaque, so that an alpha can be appended. */
  land: string;
  water: string;
  bank: string;
  exclusion: string;
  exclusionFill: string;
  /** Shallow to deep. */
  depthRamp: string[];
  /** Soft to hard. */
  hardnessRamp: string[];
  /** Low to tall. */
  weedRamp: string[];
  weedFree: string;
  /** Surveyed without echoes, so that weed is unknown. */
  noEchoes: string;
  relief: {shadow: string; light: string};
  /** Bands outside a highlighted range, shallow to deep. */
  mutedRamp: string[];
  highlight: string;
  /** Fades the bands where depths are estimated. */
  interpolated: string;
  minorContour: string;
  majorContour: string;
  /** Contours that also cross unpainted background. */
  minorBareContour: string;
  majorBareContour: string;
  labelText: string;
  labelBackground: string;
  /** Separates markers and lines from whatever lies under them. */
  outline: string;
  shadow: string;
  spot: string;
  bait: string;
  selection: string;
  /** Text and glyphs on a `spot`, `route` or `home` fill. */
  onMarker: string;
  trackCasing: string;
  route: string;
  /** The band along a trip's unsurveyed stretch, and that band's border and dashes. */
  caution: string;
  onCaution: string;
  surveyArea: string;
  home: string;
  rangeRing: string;
  boat: string;
  staleBoat: string;
  phone: string;
  phoneHalo: string;
}

const light: MapColors = {
  background: '#E9F1F5',
  minorGridLine: '#DAE5EC',
  majorGridLine: '#C3D3DE',
  land: '#EFE8D2',
  water: '#CDE6F5',
  bank: '#5E5334',
  exclusion: '#C1121F',
  exclusionFill: '#FFD9D98C',
  depthRamp: [
    '#F08A4B',
    '#F9C459',
    '#EDE67A',
    '#9BD77F',
    '#4CC6A8',
    '#35B2D6',
    '#2685C7',
    '#1F55A3',
    '#16296B',
  ],
  hardnessRamp: ['#4A3728', '#86603C', '#C08F4C', '#E6C274', '#FBF0C0'],
  weedRamp: ['#A5D66F', '#3F9E4D', '#0B4A2B'],
  weedFree: '#F7E9BE',
  noEchoes: '#AEB9C2',
  relief: {shadow: '#06142BC7', light: '#FFFFFFB3'},
  mutedRamp: ['#DCE3E7', '#8495A3'],
  highlight: '#F5459B',
  interpolated: '#DDE4E88C',
  minorContour: '#0C1B2640',
  majorContour: '#0C1B2699',
  minorBareContour: '#0C1B2626',
  majorBareContour: '#0C1B2673',
  labelText: '#0C1B26',
  labelBackground: '#FFFFFFD9',
  outline: '#FFFFFF',
  shadow: '#0C1B2666',
  spot: '#12324A',
  bait: '#8A4B12',
  selection: '#D92B20',
  onMarker: '#FFFFFF',
  trackCasing: '#0C1B26',
  route: '#B5179E',
  caution: '#FFE014',
  onCaution: '#0C1B26',
  surveyArea: '#B5179E26',
  home: '#17784A',
  rangeRing: '#0C1B2680',
  boat: '#E8480C',
  staleBoat: '#6B7C89',
  phone: '#1668E3',
  phoneHalo: '#1668E338',
};

const dark: MapColors = {
  ...light,
  background: '#0A151E',
  minorGridLine: '#12222F',
  majorGridLine: '#1D3446',
  land: '#262A22',
  water: '#0C2438',
  bank: '#B5AF8C',
  exclusion: '#F0333F',
  exclusionFill: '#3D070B8C',
  depthRamp: [
    '#D9763C',
    '#DDAA48',
    '#C9C561',
    '#7DBB68',
    '#38A98F',
    '#2797BA',
    '#1F70AE',
    '#1C4A92',
    '#182C70',
  ],
  hardnessRamp: ['#43322A', '#785638', '#AD8045', '#D2AF68', '#EBDFAE'],
  weedRamp: ['#86BA55', '#328A43', '#0B4A2B'],
  weedFree: '#CDBE92',
  noEchoes: '#4A5A67',
  relief: {shadow: '#020812D1', light: '#EAF2F899'},
  mutedRamp: ['#4A5A67', '#1C2A36'],
  interpolated: '#8E9BA58C',
  minorContour: '#04101A4D',
  majorContour: '#04101AB3',
  minorBareContour: '#EAF2F81F',
  majorBareContour: '#EAF2F866',
  labelText: '#EAF2F8',
  labelBackground: '#070D12CC',
  shadow: '#00000099',
  trackCasing: '#DCE8F0',
  surveyArea: '#E05ACB33',
  rangeRing: '#EAF2F880',
};

/** Red only, to keep night vision; brightness carries the depth. */
const night: MapColors = {
  background: '#000000',
  minorGridLine: '#140403',
  majorGridLine: '#260806',
  land: '#1C0705',
  water: '#000000',
  bank: '#D9604F',
  exclusion: '#FF7A66',
  exclusionFill: '#0000008C',
  depthRamp: ['#A83A26', '#7D2216', '#52120C', '#260605'],
  hardnessRamp: ['#260605', '#66190F', '#A83A26'],
  weedRamp: ['#7D2216', '#D14B34'],
  weedFree: '#450F0A',
  noEchoes: '#170403',
  relief: {shadow: '#000000E6', light: '#F0533F99'},
  mutedRamp: ['#2E0A07', '#140403'],
  highlight: '#B8402B',
  // Lighter, because darker would read as deeper.
  interpolated: '#C85A4B66',
  minorContour: '#00000066',
  majorContour: '#000000CC',
  minorBareContour: '#E8705F1F',
  majorBareContour: '#E8705F66',
  labelText: '#E8705F',
  labelBackground: '#000000D9',
  outline: '#000000',
  shadow: '#00000099',
  spot: '#D9604F',
  bait: '#D9604F',
  selection: '#FF7A66',
  onMarker: '#000000',
  trackCasing: '#D9604F',
  route: '#F0533F',
  caution: '#FF7A66',
  onCaution: '#000000',
  surveyArea: '#F0533F26',
  home: '#D9604F',
  rangeRing: '#E8705F73',
  boat: '#FF7A66',
  staleBoat: '#8F3D32',
  phone: '#F0533F',
  phoneHalo: '#F0533F38',
};

export const MAP_COLORS = {light, dark, night};

const HPA_PER_INCH_OF_MERCURY = 33.8639;
const MAX_STEADY_CHANGE_HPA = 2;
const MIN_MODERATE_HUMIDITY_PCT = 30;
const MAX_MODERATE_HUMIDITY_PCT = 60;

export function toInchesOfMercury(pressureHpa: number): number {
  return pressureHpa / HPA_PER_INCH_OF_MERCURY;
}

export function classifyPressureChange(changeHpa: number): 'falling' | 'steady' | 'rising' {
  if (Math.abs(changeHpa) <= MAX_STEADY_CHANGE_HPA) return 'steady';
  return changeHpa < 0 ? 'falling' : 'rising';
}

export function classifyHumidity(humidityPct: number): 'dry' | 'moderate' | 'humid' {
  if (humidityPct < MIN_MODERATE_HUMIDITY_PCT) return 'dry';
  return humidityPct > MAX_MODERATE_HUMIDITY_PCT ? 'humid' : 'moderate';
}

import type {Translation} from '../en';

export const settings: Translation['settings'] = {
  title: 'Ajustes',
  onTheWater: 'En el agua',
  sonarMode: 'Modo sonda',
  sonarModeHint: 'Apagado, oculta la sonda y deja los mandos del barco.',
  keepAwake: 'Pantalla siempre encendida',
  keepAwakeHint:
    'Mientras haya conexión. Al pilotar, en un trayecto o al grabar nunca se apaga.',
  joystickSide: 'Lado del joystick',
  sides: {
    left: 'Izquierda',
    right: 'Derecha',
  },
  units: 'Unidades',
  batteryUnit: 'Batería',
  batteryUnits: {
    volts: 'Voltios',
    percent: '%',
  },
  depthUnit: 'Profundidad',
  tempUnit: 'Temperatura',
  theme: 'Tema',
  themes: {
    system: 'Auto',
    light: 'Claro',
    dark: 'Oscuro',
    night: 'Noche',
  },
  data: 'Tus datos',
  onlineMap: 'Mapa en línea',
  onlineMapHint: 'Carga mapas de Yandex, que podrá ver la zona que miras.',
  onlineMapUnavailable:
    'Esta versión no tiene mapa en línea. Se usa la cuadrícula.',
  backup: 'Copia de seguridad',
  import: 'Importar puntos o profundidades',
  about: {
    title: 'Acerca de Leadline',
    version: 'Versión {{version}}',
    tagline:
      'Del nombre inglés del escandallo, el cabo con plomada con el que los marinos medían el fondo.',
    privacy: 'Privacidad',
    privacyLocal:
      'Tus puntos, sondeos y rutas se quedan en este móvil. No hay cuenta, ni rastreo, ni copia en la nube.',
    privacyMap: 'Si activas el mapa en línea, Yandex ve la zona que miras.',
    privacyFirmware:
      'Al buscar una actualización de firmware se envía el modelo del equipo al servidor del fabricante, y solo cuando tú lo pides.',
    licenses: 'Licencias',
    shareLog: 'Compartir el registro de diagnóstico',
    logHint:
      'Errores, conexiones y trayectos recientes, sin posiciones. Nunca se envía solo.',
    logFailed:
      'No se pudo compartir el registro. Libera espacio y vuelve a intentarlo.',
  },
};

import type {Translation} from '../en';

export const areas: Translation['areas'] = {
  title: 'Berges et zones interdites',
  tool: 'Zones',
  empty:
    'Marquez la berge, les îles et les endroits à éviter. Le pilote automatique les contournera.',
  add: 'Ajouter une zone',
  import: 'Depuis un fichier',
  importHint: 'KML, KMZ ou GeoJSON',
  unsaved: 'Non enregistré\u00A0: {{name}}',
  crossing: 'Se croise ici',
  showCrossing: 'Voir où',
  kinds: {
    shoreline: 'Berge',
    island: 'Île',
    exclusionZone: 'Zone interdite',
    exclusionLine: 'Ligne',
  },
  kindHints: {
    shoreline: 'Tout autour de l’eau\u00A0; l’extérieur est de la terre',
    island: 'De la terre au milieu de l’eau',
    exclusionZone: 'Obstacles, nénuphars, ponton ou réserve',
    exclusionLine: 'La ligne d’un voisin, une corde ou une limite',
  },
  corners: {
    count_one: '{{count, number}} angle',
    count_other: '{{count, number}} angles',
    selected:
      'Angle {{number}} sur {{total}}. Déplacez-le ou touchez sa nouvelle place.',
    add: 'Ajouter',
    addLabel: 'Ajouter un angle sous le viseur',
    move: 'Au viseur',
    previous: 'Angle précédent',
    next: 'Angle suivant',
    insertAfter: 'Ajouter un angle après l’angle {{number}}',
    remove: 'Supprimer cet angle',
  },
  problems: {
    tooFewCorners:
      'Touchez au moins {{min}} angles sur la carte, dans l’ordre.',
    tooManyCorners:
      'Un contour peut avoir {{max, number}} angles au plus. Supprimez-en.',
    tooSmall: 'Ce contour n’entoure rien. Écartez ses angles.',
    selfCrossing:
      'Le contour se croise. Déplacez ou supprimez un angle à cet endroit.',
  },
  trace: {
    walk: 'À pied',
    drive: 'En bateau',
    openLive: 'Piloter en Direct',
    finish: 'Terminer',
    progress: 'Tracé en cours · {{distance}}',
    hints: {
      phone: 'Longez le bord en gardant Leadline à l’écran.',
      boat: 'Longez le bord avec le bateau, puis revenez ici pour terminer.',
    },
    noFix: {
      phone: 'En attente d’un bon signal GPS. Restez sur place en attendant.',
      boat: 'Aucune position du bateau. Laissez-le sur place en attendant.',
    },
    gap: 'Le GPS a manqué sur {{distance}}. Vérifiez la portion droite.',
    closingGap:
      'Le tracé s’arrête à {{distance}} de son départ\u00A0: une ligne droite le ferme.',
  },
  expiry: {
    title: 'Durée de validité',
    always: 'Toujours',
    halfDay: '12\u00A0h',
    day: '24\u00A0h',
    threeDays: '3\u00A0j',
    until: 'Jusqu’au {{date}}',
    expired: 'Expirée\u00A0: le bateau l’ignore',
  },
  details: {
    title: 'Nom et type',
    name: 'Nom (facultatif)',
    deleteMessage: 'Le pilote automatique n’en tiendra plus compte.',
  },
};

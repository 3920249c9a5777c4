import {createThemedStyles, RADIUS} from '../../stylesheets';

export const useRodCardStyles = createThemedStyles(({colors}) => ({
  card: {
    borderRadius: RADIUS,
    backgroundColor: colors.raisedSurface,
    boxShadow: `inset 0 0 0 1px ${colors.separator}`,
    overflow: 'hidden',
  },
  row: {flex: 1, flexDirection: 'row'},
  face: {flex: 1},
  divider: {borderLeftWidth: 1, borderColor: colors.separator},
}));

import { EmptyState } from '../../../components/EmptyState';
import { useStrings } from '../../../hooks/useStrings';
import { userWordStrings } from '../../../localization/userWordStrings';

export function NoMatches() {
  const strings = useStrings(userWordStrings);
  return (
    <EmptyState
      icon="search"
      accent="gray"
      title={strings.noMatchesTitle}
      message={strings.noMatchesMessage}
    />
  );
}

import { useGetStaffMemberQuery } from '../api/authApi';
import QueryFallback from '../components/QueryFallback';
import StandalonePage from './StandalonePage';
import Workspace from './Workspace';

export default function StaffGuard() {
  const query = useGetStaffMemberQuery();
  const staffMember = query.currentData;

  if (!staffMember) {
    return (
      <StandalonePage>
        <QueryFallback query={query} />
      </StandalonePage>
    );
  }
  return <Workspace staffMember={staffMember} isApiAvailable={!query.error} />;
}

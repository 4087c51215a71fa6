import HomeHeader from './components/HomeHeader';
import NearbyDevices from './components/NearbyDevices';
import RecentDevices from './components/RecentDevices';
import ScanSection from './components/ScanSection';
import TodayVisits from './components/TodayVisits';
import ScrollContent from '../../components/ScrollContent';
import SessionExpiryNotice from '../auth/components/SessionExpiryNotice';
import ClockDriftNotice from '../clock/components/ClockDriftNotice';
import TabScreen from '../connection/components/TabScreen';
import { useFlushOnFocus } from '../visits/useFlushOnFocus';

export default function HomeScreen() {
    useFlushOnFocus();

    return (
        <TabScreen header={<HomeHeader />}>
            <ScrollContent>
                <SessionExpiryNotice />
                <ClockDriftNotice />
                <ScanSection />
                <NearbyDevices />
                <TodayVisits />
                <RecentDevices />
            </ScrollContent>
        </TabScreen>
    );
}

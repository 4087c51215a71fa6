import { useRouter } from 'expo-router';

import AssessmentRow from './AssessmentRow';
import ListGroup from '../../../components/ListGroup';

export default function VisitCard({ visit, title, subtitle }) {
    const router = useRouter();

    return (
        <ListGroup>
            <AssessmentRow
                title={title}
                subtitle={subtitle}
                visit={visit}
                onPress={() => router.navigate(`/visits/${visit.id}`)}
            />
        </ListGroup>
    );
}

import { useState } from 'react';
import { PURITIES } from '../../constants';
import { RowGroup } from '../common';
import RateEditor from './RateEditor';
import RateRow from './RateRow';

/** A row for every purity, of which one at a time is edited in place. */
const RateList = ({ rates }) => {
  const [editedPurity, setEditedPurity] = useState(null);
  return (
    <RowGroup title="Metal rates per gram">
      {PURITIES.map(purity => {
        const rate = rates.find(item => item.purity === purity);
        return purity === editedPurity ? (
          <RateEditor
            key={purity}
            purity={purity}
            currentRate={rate?.ratePerGram}
            onClose={() => setEditedPurity(null)}
          />
        ) : (
          <RateRow
            key={purity}
            purity={purity}
            rate={rate}
            disabled={editedPurity !== null}
            onPress={() => setEditedPurity(purity)}
          />
        );
      })}
    </RowGroup>
  );
};

export default RateList;

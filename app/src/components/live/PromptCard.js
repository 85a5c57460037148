import { useDispatch } from 'react-redux';
import { usePromptCard } from '../../hooks/useSessionValue';
import { liveActions } from '../../store/live/liveSlice';
import InstructionCard from './InstructionCard';

const PromptCard = () => {
  const dispatch = useDispatch();
  const { image, text, detail, backgroundColor } = usePromptCard();

  return (
    <InstructionCard
      image={image}
      text={text}
      detail={detail}
      backgroundColor={backgroundColor}
      onMoveStep={(direction) => dispatch(liveActions.moveStep(direction))}
    />
  );
};

export default PromptCard;

import type {PropsWithChildren} from 'react';
import styled from 'styled-components/native';
import {OutlinedCard} from '../../common/RaisedCard';

/** List rows inside one rounded card. */
export function RowCard({children}: PropsWithChildren) {
  return (
    <Frame>
      <Rows>{children}</Rows>
    </Frame>
  );
}

const Frame = styled(OutlinedCard)`
  overflow: hidden;
`;

/** Moves the last row's divider under the frame's border. */
const Rows = styled.View`
  margin-bottom: -1px;
`;

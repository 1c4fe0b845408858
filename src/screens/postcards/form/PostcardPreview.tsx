import React from 'react';
import {useController, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import PostcardSwatch from '../../../components/artwork/PostcardSwatch';
import type {FormControl} from '../../../components/forms/types';
import {useSheet} from '../../../components/layout/useSheet';
import Touchable from '../../../components/Touchable';
import {COLOUR_PRESETS} from '../../../domain/colours';
import type {PostcardFormValues} from '../../../domain/forms/postcardForm';
import {colourTextField} from '../../../domain/forms/textFields';
import {formatCatalogueLabel} from '../../../domain/labels';
import IllustrationSheet from './IllustrationSheet';

interface PostcardPreviewProps {
  control: FormControl<PostcardFormValues>;
  caption: string;
  catalogueNo: number;
}

const PostcardPreview: React.FC<PostcardPreviewProps> = ({
  control,
  caption,
  catalogueNo,
}) => {
  const sheet = useSheet();
  const {field} = useController({control, name: 'illustration'});
  const [colourText, format] = useWatch({control, name: ['colour', 'format']});
  const colour =
    colourTextField.safeParse(colourText).data ?? COLOUR_PRESETS.Grey;
  const postcard = {
    catalogueNo,
    colour,
    format,
    illustration: field.value ?? undefined,
  };
  const catalogueLabel = formatCatalogueLabel(catalogueNo);

  return (
    <>
      <Touchable
        aria-label={`${caption} ${catalogueLabel}, Change picture`}
        style={styles.preview}
        onPress={sheet.open}>
        <PostcardSwatch
          postcard={postcard}
          width={132}
          borderWidth={5}
          rotation={-3}
        />
        <View style={styles.text}>
          <AppText variant="label" color="textSecondary">
            {caption}
          </AppText>
          <AppText variant="labelLarge">{catalogueLabel}</AppText>
          <AppText variant="captionBold" color="link">
            Change picture
          </AppText>
        </View>
      </Touchable>
      {sheet.isOpen && (
        <IllustrationSheet
          postcard={postcard}
          onSelect={field.onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    columnGap: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingVertical: 6,
    rowGap: 10,
  },
  text: {gap: 2},
});

export default PostcardPreview;
